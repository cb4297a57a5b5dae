import Badge from 'common/display/Badge';
import Heading from 'common/display/Heading';
import Row from 'common/primitives/Row';
import {seatsOf} from 'domain/splits/draft';
import {orderText} from 'localization/ordering';
import {splitText} from 'localization/split';

function seatNote(bill) {
  const seats = bill?.splitMode === 'by item' ? seatsOf(bill) : [];
  return seats.length === 1 && orderText.seat(seats[0]);
}

export default function BillHeading({card, children}) {
  const note = card.note ?? seatNote(card.bill);
  return (
    <>
      <Row>
        <Heading title={splitText.bill(card.number)} level={2} />
        {note ? <Badge title={note} /> : null}
        {children}
      </Row>
      {card.head}
    </>
  );
}
