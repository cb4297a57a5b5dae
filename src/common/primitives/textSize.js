import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import mapValues from 'lodash/mapValues.js';
import {fonts, textScales, typeStyles} from 'theme';

export const TextSizeContext = createContext('normal');

const stylesBySize = mapValues(textScales, scale =>
  StyleSheet.create(
    mapValues(typeStyles, ({size, line, weight}) => ({
      fontFamily: fonts[weight],
      fontSize: Math.round(size * scale),
      lineHeight: Math.round(line * scale),
    })),
  ),
);

/** The factor by which the setting and the system enlarge text, for sizes that follow it. */
export const useTextScale = () =>
  textScales[useContext(TextSizeContext)] * useWindowDimensions().fontScale;

export const useTypeStyle = variant =>
  stylesBySize[useContext(TextSizeContext)][variant];
