import {useDispatch, useSelector} from 'react-redux';
import {selectCourse, selectSeat} from 'store/register/selectors';
import {courseChosen, seatChosen} from 'store/register/slice';
import PlacementChips from './PlacementChips';

/** Chooses the seat and the course that the next items go to. */
export default function PlacementBar() {
  const dispatch = useDispatch();
  return (
    <PlacementChips
      seat={useSelector(selectSeat)}
      course={useSelector(selectCourse)}
      onSeat={seat => dispatch(seatChosen(seat))}
      onCourse={course => dispatch(courseChosen(course))}
    />
  );
}
