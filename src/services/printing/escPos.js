import './encoderGlobals.js';
import UPNG from 'upng-js';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import {toByteArray} from 'base64-js';

// Above mid-grey, so that the soft edges of small letters print too.
const INK_THRESHOLD = 176;
const FEED_LINES = [0x1b, 0x64];
// The encoder's own pulse() gives no bytes in a job that prints nothing.
const OPEN_DRAWER = [0x1b, 0x70, 0, 50, 250];

function pixelsOf(dataUri) {
  const png = UPNG.decode(
    toByteArray(dataUri.split(',')[1].replace(/\s/g, '')),
  );
  const data = new Uint8Array(UPNG.toRGBA8(png)[0]);
  return {width: png.width, height: png.height, data};
}

/** The printer's commands for PNG pictures. Text goes only as dots, so any script prints. */
export function encodeEscPos(pictures, {paper, feedLines, cuts, opensDrawer}) {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    imageMode: 'raster',
    // The encoder would otherwise feed a line after every picture and cut.
    newline: '',
  }).initialize();
  if (opensDrawer) {
    encoder.raw(OPEN_DRAWER);
  }
  for (const picture of pictures) {
    encoder.image(pixelsOf(picture), {
      width: paper.dots,
      threshold: INK_THRESHOLD,
    });
    encoder.raw([...FEED_LINES, feedLines]);
    if (cuts) {
      encoder.cut('partial');
    }
  }
  return encoder.encode();
}
