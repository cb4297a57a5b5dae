import {StyleSheet} from 'react-native';
import Chip from 'common/controls/Chip';
import Row from 'common/primitives/Row';
import {paymentText} from 'localization/payment';
import {useFormat, useSetting} from 'store/hooks';
import {spacing} from 'theme';

/** What shapes the next tender: a tip, keeping the change, and dividing the rest. */
export default function TenderOptions({tender, onOpen}) {
  const format = useFormat();
  const takesTips = useSetting('tip.enabled');
  const offersKeeping = useSetting('tip.keepChange') && takesTips;
  const {tipCents, sharing, keepsChange, changeCents} = tender;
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
          onPress={() => onOpen('tip')}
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
        onPress={() => onOpen('divide')}
      />
    </Row>
  );
}

const Option = props => <Chip soft grow style={styles.option} {...props} />;

const styles = StyleSheet.create({
  options: {alignItems: 'stretch'},
  option: {paddingHorizontal: spacing.xs, paddingVertical: 0},
});
