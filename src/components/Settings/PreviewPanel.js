import {memo, useDeferredValue} from 'react';
import Scroller from 'common/Scroller';
import Text from 'common/Text';
import SamplePreview from 'components/Printing/SamplePreview';
import {settingsText} from 'localization/settings';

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
