import FormField from 'common/form/FormField';
import {manageText} from 'localization/manage';

const text = manageText.outlet;

export default function ReceiptTextFields({form}) {
  return (
    <>
      <FormField
        multiline
        form={form}
        name="receiptHeader"
        label={text.receiptHeader}
        hint={text.headerHint}
      />
      <FormField
        multiline
        form={form}
        name="receiptFooter"
        label={text.receiptFooter}
        hint={text.footerHint}
      />
    </>
  );
}
