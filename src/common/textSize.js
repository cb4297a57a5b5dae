import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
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

/** The factor by which this device enlarges text, for sizes that follow it. */
export const useTextScale = () => textScales[useContext(TextSizeContext)];

export const useTypeStyle = variant =>
  stylesBySize[useContext(TextSizeContext)][variant];
