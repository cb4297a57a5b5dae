import {memo, useDeferredValue} from 'react';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import {settingsText} from 'localization/settings';
import SamplePreview from 'widgets/printing/SamplePreview';

const SteadyPreview = memo(SamplePreview);

function PreviewPanel({kind = 'receipt'}) {
  // The settings are drawn first, and the paper when there is time.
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
