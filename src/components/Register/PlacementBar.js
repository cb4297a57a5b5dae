import {useDispatch, useSelector} from 'react-redux';
import {selectCourseId, selectSeat} from 'store/register/selectors';
import {courseChosen, seatChosen} from 'store/register/slice';
import PlacementChips from './PlacementChips';

/** Chooses the seat and the course that the next items go to. */
export default function PlacementBar() {
  const dispatch = useDispatch();
  return (
    <PlacementChips
      seat={useSelector(selectSeat)}
      courseId={useSelector(selectCourseId)}
      onSeat={seat => dispatch(seatChosen(seat))}
      onCourse={id => dispatch(courseChosen(id))}
    />
  );
}
