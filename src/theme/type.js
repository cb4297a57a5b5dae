import {Platform} from 'react-native';

// Phones fall back by themselves for scripts that Poppins lacks.
const face = name =>
  Platform.select({web: `${name}, system-ui, sans-serif`, default: name});

export const fonts = {
  regular: face('Poppins-Regular'),
  medium: face('Poppins-Medium'),
  semibold: face('Poppins-SemiBold'),
  bold: face('Poppins-Bold'),
};

export const typeStyles = {
  caption: {size: 12, line: 18, weight: 'regular'},
  small: {size: 13, line: 20, weight: 'regular'},
  body: {size: 14, line: 21, weight: 'regular'},
  label: {size: 14, line: 21, weight: 'medium'},
  strong: {size: 14, line: 21, weight: 'semibold'},
  name: {size: 16, line: 22, weight: 'medium'},
  price: {size: 16, line: 22, weight: 'semibold'},
  heading: {size: 20, line: 28, weight: 'semibold'},
  title: {size: 28, line: 38, weight: 'semibold'},
  figure: {size: 36, line: 48, weight: 'semibold'},
};

export const textScales = {normal: 1, large: 1.15, larger: 1.3};
