import Button from 'common/controls/Button';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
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
