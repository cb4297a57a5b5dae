import {captureRef} from 'react-native-view-shot';
import {withDrawn} from './stage';

/** A document as a PNG, in a data URI. */
export const captureDocument = (document, paper) =>
  withDrawn(document, paper, view =>
    captureRef(view, {
      format: 'png',
      result: 'data-uri',
      // iOS would otherwise give a blank picture of a long receipt, and call it a success.
      useRenderInContext: true,
    }),
  );
