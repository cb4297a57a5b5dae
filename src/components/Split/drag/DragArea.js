import minBy from 'lodash/minBy';
import {createContext, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import {colors, radii, sizes, spacing} from 'theme';
import {contains, frameOf} from './frames';

export const DragContext = createContext();

/** The name of the item in hand, if there is one. */
export const CarriedContext = createContext();

// The smallest target wins, as bills that are scrolled out of view still overlap the buttons.
async function positionAt(targets, point) {
  const frames = await Promise.all(
    [...targets].map(async ([view, position]) => ({
      ...(await frameOf(view)),
      position,
    })),
  );
  const hits = frames.filter(frame => contains(frame, point));
  return minBy(hits, ({width, height}) => width * height)?.position;
}

/** Where items can be dragged onto a `DropTarget`. It draws the one in hand above every list. */
export default function DragArea({children}) {
  const area = useRef();
  const finger = useSharedValue({x: 0, y: 0});
  const [carried, setCarried] = useState();
  const [origin, setOrigin] = useState({x: 0, y: 0});
  const drag = useMemo(() => {
    const targets = new Map();
    return {
      finger,
      targets,
      carry: setCarried,
      positionAt: point => positionAt(targets, point),
    };
  }, [finger]);
  const underFinger = useAnimatedStyle(() => ({
    transform: [
      {translateX: finger.get().x - origin.x},
      {translateY: finger.get().y - origin.y},
    ],
  }));
  return (
    <GestureHandlerRootView style={styles.area}>
      <View
        ref={area}
        style={styles.area}
        onLayout={() => area.current && frameOf(area.current).then(setOrigin)}>
        <DragContext value={drag}>
          <CarriedContext value={carried}>{children}</CarriedContext>
        </DragContext>
        {carried ? (
          <Animated.View aria-hidden style={[styles.carried, underFinger]}>
            <Icon name="grip-vertical" tone="accent" />
            <Text
              variant="label"
              tone="accent"
              numberOfLines={1}
              style={styles.name}>
              {carried}
            </Text>
          </Animated.View>
        ) : null}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
  carried: {
    position: 'absolute',
    top: -sizes.touch,
    left: -spacing.xl,
    maxWidth: 280,
    minHeight: sizes.touchLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  name: {flexShrink: 1},
});
