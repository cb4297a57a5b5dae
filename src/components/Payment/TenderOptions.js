import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Chip from 'common/Chip';
import Row from 'common/Row';
import {paymentText} from 'localization/payment';
import {useFormat, useSetting} from 'store/hooks';
import {spacing} from 'theme';
import DivideSheet from './DivideSheet';
import TipSheet from './TipSheet';

/** What shapes the next tender: a tip, keeping the change, and dividing the rest. */
export default function TenderOptions({order, tender}) {
  const format = useFormat();
  const takesTips = useSetting('tip.enabled');
  const offersKeeping = useSetting('tip.keepChange') && takesTips;
  const [sheet, setSheet] = useState(null);
  const {tipCents, sharing, keepsChange, changeCents} = tender;
  const sheetProps = {order, tender, onClose: () => setSheet(null)};
  return (
    <Row style={styles.options}>
      {takesTips && (
        <Option
          title={
            tipCents > 0
              ? paymentText.tipAdded(format.amount(tipCents))
              : paymentText.addTip
          }
          selected={tipCents > 0}
          onPress={() => setSheet('tip')}
        />
      )}
      {offersKeeping && (
        <Option
          title={paymentText.keepChange}
          selected={keepsChange}
          disabled={changeCents === 0 && !keepsChange}
          onPress={tender.toggleKeepChange}
        />
      )}
      <Option
        icon={offersKeeping ? undefined : 'divide'}
        title={
          sharing
            ? paymentText.payer(sharing.paid + 1, sharing.count)
            : paymentText.divide
        }
        selected={Boolean(sharing)}
        onPress={() => setSheet('divide')}
      />
      {sheet === 'tip' && <TipSheet {...sheetProps} />}
      {sheet === 'divide' && <DivideSheet {...sheetProps} />}
    </Row>
  );
}

const Option = props => <Chip soft grow style={styles.option} {...props} />;

const styles = StyleSheet.create({
  options: {alignItems: 'stretch'},
  option: {paddingHorizontal: spacing.xs, paddingVertical: 0},
});
