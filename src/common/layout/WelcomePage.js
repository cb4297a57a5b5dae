import {StyleSheet, View} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Icon from 'common/primitives/Icon';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {signInText} from 'localization/signIn';
import {colors, radii, spacing} from 'theme';
import Screen from './Screen';

/** The frame of the screens before the till opens: one form beside the brand. */
export default function WelcomePage({above, title, intro, children}) {
  const {isPhone} = useLayout();
  return (
    <View style={styles.page}>
      {isPhone ? null : <Brand />}
      <Screen scroll style={styles.ground}>
        <View style={styles.form}>
          {above ?? (isPhone && <Mark />)}
          <View>
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            <Text tone="muted">{intro}</Text>
          </View>
          {children}
        </View>
      </Screen>
    </View>
  );
}

function Mark() {
  return (
    <View style={styles.mark}>
      <Icon name="utensils" size={32} tone="inverse" />
    </View>
  );
}

function Brand() {
  return (
    <View role="banner" style={styles.brand}>
      <Mark />
      <Text variant="figure" tone="inverse">
        {signInText.tagline}
      </Text>
      {[
        ['layout-grid', signInText.promises.tables],
        ['split', signInText.promises.splits],
        ['cloud-off', signInText.promises.offline],
      ].map(([icon, promise]) => (
        <Row key={icon} style={styles.promise}>
          <Icon name={icon} size={24} color={colors.accent} />
          <Text
            variant="name"
            weight="regular"
            tone="inverse"
            style={styles.words}>
            {promise}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row'},
  brand: {
    width: '42%',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl * 2,
    backgroundColor: colors.navy,
  },
  mark: {
    alignSelf: 'flex-start',
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.accentFill,
  },
  promise: {gap: spacing.lg},
  words: {flex: 1},
  ground: {justifyContent: 'center', backgroundColor: colors.surface},
  form: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
});
