import range from 'lodash/range';
import {useSelector} from 'react-redux';
import ChipRow from 'common/controls/ChipRow';
import {seatName} from 'domain/orders/cart';
import {orderText} from 'localization/ordering';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';
import {selectOfferedCourses, selectSeatCount} from 'store/register/selectors';

const MOST_THAT_FILL_A_ROW = 4;
const SHORT_LABEL = 9;

function Choice({options, ...props}) {
  const fits =
    options.length <= MOST_THAT_FILL_A_ROW &&
    options.every(({label}) => label.length <= SHORT_LABEL);
  return (
    <ChipRow
      soft
      options={options}
      layout={fits ? 'fill' : 'scroll'}
      {...props}
    />
  );
}

/** The seat and the course, at a table and where the outlet uses them. */
export default function PlacementChips({seat, courseId, onSeat, onCourse}) {
  const seatCount = useSelector(selectSeatCount);
  const usesSeats = useSetting('order.seats');
  const usesCourses = useSetting('order.courses');
  const courses = useSelector(selectOfferedCourses);
  if (seatCount === 0) {
    return null;
  }
  return (
    <>
      {usesSeats && (
        <Choice
          label={registerText.seat}
          options={range(seatCount + 1).map(each => ({
            value: each || null,
            label: seatName(each),
          }))}
          value={seat}
          onChange={onSeat}
        />
      )}
      {usesCourses && onCourse && (
        <Choice
          label={registerText.course}
          options={[
            {value: null, label: orderText.noCourse},
            ...courses.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={courseId}
          onChange={onCourse}
        />
      )}
    </>
  );
}
