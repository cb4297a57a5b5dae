import Field from 'common/controls/Field';
import {splitText} from 'localization/split';
import {useFormat, useSetting} from 'store/hooks';
import AddBill from './board/AddBill';
import BillBoard from './board/BillBoard';

export default function AmountBills({
  planning: {amounts, bills, setTexts},
  cardOf,
}) {
  const format = useFormat();
  const canAdd = amounts.length + 1 < useSetting('split.maxBills');
  const texts = amounts.map(({text}) => text);
  const counted = amounts.filter(({cents}) => cents);
  const typed = amounts.map((amount, index) => ({
    ...cardOf(bills[counted.indexOf(amount)], index + 1),
    head: (
      <Field
        label={splitText.amount(index + 1)}
        inputMode="decimal"
        autoFocus={index === amounts.length - 1 && amount.text === ''}
        suffix={format.sign}
        value={amount.text}
        error={amount.error}
        onChangeText={text =>
          setTexts(texts.map((old, at) => (at === index ? text : old)))
        }
      />
    ),
  }));
  const rest = {
    ...cardOf(bills[counted.length], amounts.length + 1),
    note: splitText.theRest,
  };
  return (
    <BillBoard
      cards={[...typed, rest]}
      adder={canAdd && <AddBill onPress={() => setTexts([...texts, ''])} />}
    />
  );
}
