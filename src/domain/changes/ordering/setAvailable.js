import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Id} from '../../limits.js';

export const setAvailable = {
  schema: v.object({productId: Id, available: v.boolean()}),
  reads: {productId: 'product'},
  apply(tx, {productId, available}) {
    tx.allow('staff.markSoldOut', orderingText.soldOutTitle);
    const product =
      tx.get('product', productId) ??
      tx.refuse('productMissing', orderingText.productMissing);
    tx.put('product', {...product, available});
  },
};
