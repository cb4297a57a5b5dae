import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {registerText} from 'localization/register';
import {useFlow} from 'store/hooks';
import {repeatRound} from 'store/register/lineSagas';
import {selectOffersSameAgain} from 'store/register/selectors';
import {spacing} from 'theme';

export default function SameAgain() {
  const run = useFlow();
  return useSelector(selectOffersSameAgain) ? (
    <Button
      icon="repeat"
      title={registerText.sameAgain}
      onPress={() => run(repeatRound)}
      style={styles.button}
    />
  ) : null;
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center', marginTop: spacing.md},
});
