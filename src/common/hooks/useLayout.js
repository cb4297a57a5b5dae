import {useWindowDimensions} from 'react-native';
import {sizes, spacing} from 'theme';

/** `isPhone` is any window too narrow for the rail and two columns. */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const isPhone = width < sizes.tabletFrom;
  return {isPhone, width, height, gutter: isPhone ? spacing.md : spacing.lg};
}
