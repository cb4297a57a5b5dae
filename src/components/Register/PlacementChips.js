import range from 'lodash/range';
import {useSelector} from 'react-redux';
import ChipRow from 'common/ChipRow';
import {seatName} from 'domain/orders/cart';
import {orderText} from 'localization/ordering';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';
import {selectSeatCount} from 'store/register/selectors';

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
export default function PlacementChips({seat, course, onSeat, onCourse}) {
  const seatCount = useSelector(selectSeatCount);
  const usesSeats = useSetting('order.seats');
  const usesCourses = useSetting('order.courses');
  const courseNames = useSetting('order.courseNames');
  if (seatCount === 0) {
    return null;
  }
  const numbered = labels =>
    labels.map((label, index) => ({value: index || null, label}));
  return (
    <>
      {usesSeats && (
        <Choice
          label={registerText.seat}
          options={numbered(range(seatCount + 1).map(seatName))}
          value={seat}
          onChange={onSeat}
        />
      )}
      {usesCourses && onCourse && (
        <Choice
          label={registerText.course}
          options={numbered([orderText.noCourse, ...courseNames])}
          value={course}
          onChange={onCourse}
        />
      )}
    </>
  );
}
