import {memo} from 'react';
import {icons} from 'assets/icons';
import {tones} from 'theme';

// A plain object, as in a browser this styles a bare <svg>.
const KEEP_SIZE = {flexShrink: 0};

function Icon({name, size = 20, tone = 'default', color = tones[tone].color}) {
  const Drawing = icons[name];
  return (
    <Drawing
      width={size}
      height={size}
      color={color}
      style={KEEP_SIZE}
      aria-hidden
    />
  );
}

export default memo(Icon);
