import Badge from 'common/Badge';
import Heading from 'common/Heading';
import Row from 'common/Row';
import {splitText} from 'localization/split';

export default function BillHeading({card}) {
  return (
    <>
      <Row>
        <Heading title={splitText.bill(card.number)} level={2} />
        {card.note ? <Badge title={card.note} /> : null}
        {card.badge}
      </Row>
      {card.head}
    </>
  );
}
