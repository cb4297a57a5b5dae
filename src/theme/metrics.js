export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {sm: 8, md: 12, lg: 16, round: 999};

export const sizes = {
  touch: 48,
  touchLarge: 56,
  banner: 40,
  rail: 104,
  sidePanel: 320,
  cart: 420,
  tabletFrom: 900,
};
