import Button from 'common/controls/Button';
import Sheet from 'common/overlays/Sheet';
import {commonText} from 'localization/common';

/** A small sheet with one main button. */
export default function SmallSheet({action = commonText.save, ...sheet}) {
  return (
    <Sheet
      size="small"
      footer={
        <Button
          large
          variant="accent"
          title={action}
          onPress={sheet.onSubmit}
        />
      }
      {...sheet}
    />
  );
}
