import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {registerText} from 'localization/register';
import {useFlow, useSetting} from 'store/hooks';
import {fireCourse} from 'store/register/sagas';
import {
  selectCourseToFire,
  selectCurrentOrderId,
} from 'store/register/selectors';

/** Fires the next held course. */
export default function FireButton() {
  const run = useFlow();
  const orderId = useSelector(selectCurrentOrderId);
  const courseName = useSelector(selectCourseToFire);
  const usesKitchen = useSetting('kitchen.enabled');
  return courseName && usesKitchen ? (
    <Button
      variant="tint"
      icon="flame"
      title={registerText.fire(courseName)}
      onPress={() => run(fireCourse, orderId)}
    />
  ) : null;
}
