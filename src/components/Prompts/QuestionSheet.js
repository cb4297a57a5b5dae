import Button from 'common/Button';
import Row from 'common/Row';
import Sheet from 'common/Sheet';
import {commonText} from 'localization/common';

/** A small sheet that is answered with Cancel or its `action`. */
export default function QuestionSheet({action = commonText.confirm, ...sheet}) {
  const footer = (
    <Row>
      <Button grow title={commonText.cancel} onPress={sheet.onClose} />
      <Button grow variant="accent" title={action} onPress={sheet.onSubmit} />
    </Row>
  );
  return <Sheet size="small" footer={footer} {...sheet} />;
}
