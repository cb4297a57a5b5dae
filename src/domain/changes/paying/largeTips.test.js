import {billToPay} from '../../../../test/billToPay.js';
import {settingEffect} from '../../../../test/settingEffect.js';

const billOf1060 = settings =>
  billToPay(1060, {'tip.enabled': true, ...settings});
const asked = ({refusal}) => refusal?.question?.title;

test('a tip of 500 on 10.60 is taken only after a question', () => {
  const {pay, order} = billOf1060();
  const tender = ['card', 51060, {tipCents: 50000}];
  const {question} = pay(...tender).refusal;
  expect(question).toMatchObject({
    title: 'A tip of 500.00 on 10.60?',
    message: 'Card pays 510.60 with the tip.',
  });
  expect(order().payments).toEqual([]);
  expect(pay(...tender, {confirmed: [question.name]}).order.status).toBe(
    'paid',
  );
});

test('change that is kept is asked about once', () => {
  const {pay} = billOf1060();
  const tender = ['cash', 100000, {keepsChange: true}];
  const {question} = pay(...tender).refusal;
  expect(question.title).toBe('A tip of 989.40 on 10.60?');
  expect(pay(...tender, {confirmed: [question.name]}).order.status).toBe(
    'paid',
  );
});

test('an edit asks about a tip that it raises, and about no other', () => {
  const {pay, edit} = billOf1060();
  pay('card');
  const {question} = edit([{tipCents: 50000}]).refusal;
  expect(question.title).toBe('A tip of 500.00 on 10.60?');
  edit([{tipCents: 50000}], {confirmed: [question.name]});
  expect(edit([{methodId: 'cash'}]).order.payments).toMatchObject([
    {methodId: 'cash', tipCents: 50000},
  ]);
});

settingEffect(
  'tip.confirmAbove',
  [
    [100, [undefined, 'A tip of 20.00 on 10.60?']],
    [25, ['A tip of 5.00 on 10.60?', 'A tip of 20.00 on 10.60?']],
    [0, [undefined, undefined]],
  ],
  settings =>
    [500, 2000].map(tipCents =>
      asked(billOf1060(settings).pay('card', undefined, {tipCents})),
    ),
);
