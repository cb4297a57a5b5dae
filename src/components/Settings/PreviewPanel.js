import {memo, useDeferredValue} from 'react';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import {settingsText} from 'localization/settings';
import SamplePreview from 'widgets/printing/SamplePreview';

const SteadyPreview = memo(SamplePreview);

function PreviewPanel({kind = 'receipt'}) {
  // Deferred, so that the settings are painted before the preview.
  const drawnKind = useDeferredValue(kind, null);
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong">
        {settingsText.preview}
      </Text>
      <Scroller>{drawnKind && <SteadyPreview kind={drawnKind} />}</Scroller>
    </>
  );
}

export default memo(PreviewPanel);
