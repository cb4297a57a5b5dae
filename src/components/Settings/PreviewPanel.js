import {memo} from 'react';
import {ScrollView} from 'react-native';
import Text from 'common/Text';
import SamplePreview from 'components/Printing/SamplePreview';
import {settingsText} from 'localization/settings';

function PreviewPanel({kind = 'receipt'}) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong">
        {settingsText.preview}
      </Text>
      <ScrollView>
        <SamplePreview kind={kind} />
      </ScrollView>
    </>
  );
}

export default memo(PreviewPanel);
