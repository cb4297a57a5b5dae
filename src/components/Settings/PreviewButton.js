import {useState} from 'react';
import IconButton from 'common/IconButton';
import Sheet from 'common/Sheet';
import SamplePreview from 'components/Printing/SamplePreview';
import {settingsText} from 'localization/settings';

/** Opens the preview where the window has no room for it at the side. */
export default function PreviewButton({kind}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="receipt-text"
        label={settingsText.showPreview}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <Sheet title={settingsText.preview} onClose={() => setOpen(false)}>
          <SamplePreview kind={kind} />
        </Sheet>
      ) : null}
    </>
  );
}
