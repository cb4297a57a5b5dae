import Button from 'common/controls/Button';
import {splitText} from 'localization/split';
import {useSetting} from 'store/hooks';

export default function PrintAllButton(props) {
  return (
    useSetting('receipt.preBill') && (
      <Button {...props} icon="printer" title={splitText.printAll} />
    )
  );
}
