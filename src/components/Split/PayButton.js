import Button from 'common/Button';
import {splitText} from 'localization/split';
import {useFormat} from 'store/hooks';

export default function PayButton({number, cents, ...press}) {
  const title = splitText.pay(useFormat().money(cents));
  return (
    <Button
      {...press}
      variant="accent"
      large
      title={title}
      label={splitText.onBill(title, number)}
    />
  );
}
