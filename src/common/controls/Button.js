import {memo} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import isEqual from 'lodash/isEqual.js';
import useLatestCallback from 'use-latest-callback';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {colors, radii, sizes, spacing, tones} from 'theme';

const TONES = {
  accent: 'inverse',
  navy: 'inverse',
  outline: 'default',
  tint: 'accent',
  danger: 'red',
  plain: 'default',
};

/** It is drawn again only when it looks different, not for a new `onPress` or an equal style. */
export default function Button(props) {
  const onPress = useLatestCallback(event => props.onPress?.(event));
  return <SteadyFace {...props} onPress={onPress} />;
}

const SteadyFace = memo(
  Face,
  ({style: oldStyle, ...old}, {style, ...props}) =>
    shallowEqual(old, props) && isEqual(oldStyle, style),
);

function Face({
  title,
  icon,
  variant = 'outline',
  large,
  grow,
  busy,
  disabled,
  style,
  children,
  ...props
}) {
  const tone = TONES[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      style={[
        styles.button,
        grounds[variant],
        large && styles.large,
        grow && styles.grow,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone].color} />
      ) : null}
      {icon && !busy ? <Icon name={icon} tone={tone} /> : null}
      {title ? (
        <Text
          variant={large && variant === 'accent' ? 'price' : 'label'}
          tone={tone}
          align="center"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
    </Touchable>
  );
}

const ground = (backgroundColor, borderColor = backgroundColor) => ({
  backgroundColor,
  borderColor,
});

const grounds = StyleSheet.create({
  accent: ground(colors.accentFill),
  navy: ground(colors.navy),
  outline: ground(colors.surface, colors.hairline),
  tint: ground(colors.accentTint, colors.accent),
  danger: ground(colors.surface, colors.red),
  plain: ground(colors.transparent),
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  large: {minHeight: sizes.touchLarge},
  grow: {flex: 1},
  title: {flexShrink: 1},
});
