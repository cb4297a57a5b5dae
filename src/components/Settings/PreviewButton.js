import {useState} from 'react';
import IconButton from 'common/controls/IconButton';
import Sheet from 'common/overlays/Sheet';
import {settingsText} from 'localization/settings';
import SamplePreview from 'widgets/printing/SamplePreview';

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
