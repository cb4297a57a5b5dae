import Button from 'common/controls/Button';
import {useLayout} from 'common/hooks/useLayout';
import {splitText} from 'localization/split';
import {useFormat} from 'store/hooks';

export default function PayButton({number, cents, ...press}) {
  const {isPhone} = useLayout();
  const title = splitText.pay(useFormat().money(cents));
  return (
    <Button
      {...press}
      variant="accent"
      large={!isPhone}
      title={title}
      label={splitText.onBill(title, number)}
    />
  );
}
