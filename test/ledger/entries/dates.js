import {businessDay} from '../days.js';

export const dateEntries = {
  'bill.redate': {
    post(ledger, {orderId}) {
      const bill = ledger.page(orderId);
      const before = ledger.records[orderId];
      const {redated} = ledger.till.order(orderId);
      const {from, to, madeOn} = redated.at(-1);
      const dayOf = stamp =>
        stamp?.deviceId === madeOn && stamp.at >= from && stamp.at <= to
          ? businessDay(stamp.at + ledger.pinned.shiftMs)
          : stamp?.day;
      const redate = (booked, records, stamps) =>
        booked.forEach((each, index) =>
          Object.entries(stamps).forEach(([field, stamp]) => {
            each[field] = dayOf(records[index][stamp]);
          }),
        );
      redate([bill], [before], {soldOn: 'closed', voidedOn: 'voidedBy'});
      redate(bill.lines, before.lines, {voidedOn: 'voidedBy'});
      redate(bill.payments, before.payments, {day: 'taken'});
      redate(bill.refunds, before.refunds, {day: 'by'});
      redate(bill.kept, before.overpayments, {
        day: 'taken',
        returnedOn: 'returned',
      });
      redate(bill.strays, before.discrepancies, {
        day: 'by',
        recoveredOn: 'recovered',
      });
    },
  },
};
