import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/Button';
import {registerText} from 'localization/register';
import {useFlow, useSetting} from 'store/hooks';
import {fireCourse} from 'store/register/sagas';
import {
  selectCourseToFire,
  selectCurrentOrderId,
} from 'store/register/selectors';

const DOUBLE_TAP_MS = 700;

/** Fires the next held course. It rests after a tap, so that a double tap does not fire two. */
export default function FireButton() {
  const run = useFlow();
  const orderId = useSelector(selectCurrentOrderId);
  const courseName = useSelector(selectCourseToFire);
  const usesKitchen = useSetting('kitchen.enabled');
  const [isResting, setResting] = useState(false);

  useEffect(() => {
    const timer =
      isResting && setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  const fire = () => {
    setResting(true);
    run(fireCourse, orderId);
  };
  return courseName && usesKitchen ? (
    <Button
      variant="tint"
      icon="flame"
      title={registerText.fire(courseName)}
      disabled={isResting}
      onPress={fire}
    />
  ) : null;
}
