import * as v from 'valibot';
import {catalogueText as text} from '../../localization/catalogue.js';
import {LIMITS} from '../limits.js';
import {CATALOGUE_LIMITS} from './limits.js';

// eslint-disable-next-line no-control-regex -- pasted text can hold them
const BLANKS = /[\s\u0000-\u001f\u007f-\u009f\u200b]+/g;

const tidyLine = line => line.replace(BLANKS, ' ').trim().normalize('NFC');
const tidyLines = lines => lines.split('\n').map(tidyLine).join('\n').trim();

function tidiedText(tidy, max, notText) {
  return v.pipe(
    v.string(notText),
    // Turns a huge value away before any work is spent on tidying it.
    v.maxLength(max * 10, text.tooLong(max)),
    v.transform(tidy),
    v.check(value => Array.from(value).length <= max, text.tooLong(max)),
  );
}

export const Name = v.pipe(
  tidiedText(tidyLine, LIMITS.nameLength, text.nameMissing),
  v.nonEmpty(text.nameMissing),
);

export const ReceiptText = v.optional(
  tidiedText(tidyLines, CATALOGUE_LIMITS.receiptTextLength, text.notText),
  '',
);

export const flag = fallback =>
  v.optional(v.boolean(text.trueOrFalse), fallback);

export const PriceDelta = v.pipe(
  v.number(text.wholeCents),
  v.integer(text.wholeCents),
  v.check(cents => Math.abs(cents) <= LIMITS.priceCents, text.priceTooLarge),
);

export const Price = v.pipe(PriceDelta, v.minValue(0, text.priceNegative));

export const Rate = v.pipe(
  v.number(text.rateRange),
  v.minValue(0, text.rateRange),
  v.maxValue(100, text.rateRange),
  v.check(rate => Number(rate.toFixed(2)) === rate, text.rateDecimals),
);
