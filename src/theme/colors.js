// Several text colours only just reach WCAG AA: do not lighten them.
export const colors = {
  navy: '#021526',
  background: '#F4F4F4',
  surface: '#FFFFFF',
  hairline: '#E4E4E4',
  control: '#8C8C8C',
  backdrop: 'rgba(2, 21, 38, 0.55)',
  shadow: 'rgba(2, 21, 38, 0.2)',
  transparent: 'transparent',

  text: '#021526',
  muted: '#6B6B6B',
  inverse: '#FFFFFF',
  railText: '#B9B9B9',
  ink: '#000000',

  accent: '#F2522E',
  accentFill: '#DF340E',
  accentText: '#CB300D',
  accentTint: '#FFE8E3',
  accentWash: '#FFF5F3',

  green: '#367C39',
  greenTint: '#E8F5E9',
  amber: '#A26100',
  amberTint: '#FFF3E0',
  red: '#D81A0C',
  redTint: '#FFEBEE',
  blue: '#0A6FC0',
  blueTint: '#E3F2FD',
};

/** A text colour with the ground it is readable on. */
export const tones = {
  default: {color: colors.text, tint: colors.surface},
  muted: {color: colors.muted, tint: colors.background},
  inverse: {color: colors.inverse, tint: colors.navy},
  accent: {color: colors.accentText, tint: colors.accentTint},
  green: {color: colors.green, tint: colors.greenTint},
  amber: {color: colors.amber, tint: colors.amberTint},
  red: {color: colors.red, tint: colors.redTint},
  blue: {color: colors.blue, tint: colors.blueTint},
};
