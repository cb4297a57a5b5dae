import {orderingText} from '../../localization/ordering.js';
import {unitsOnSale} from '../menu/stock.js';

function checkOnSale(tx, {productId, name, qty}) {
  const product = tx.get('product', productId);
  if (!product || product.deleted) {
    tx.refuse('productMissing', orderingText.productMissing);
  }
  const stock = tx.get('stock', productId);
  const left = unitsOnSale(product, stock, key => tx.setting(key));
  if (qty > left) {
    tx.refuse(
      'soldOut',
      left > 0 ? orderingText.onlyLeft(name, left) : orderingText.soldOut(name),
    );
  }
}

function moveStock(tx, productId, delta) {
  if (productId && tx.setting('stock.track')) {
    tx.moveStock(productId, delta);
  }
}

/** Only the device that takes the order checks stock, so an offline sale may take it below 0. */
export function takeStock(tx, line) {
  if (tx.isFresh && line.productId) {
    checkOnSale(tx, line);
  }
  moveStock(tx, line.productId, -line.qty);
}

export const returnStock = (tx, lines) =>
  lines.forEach(line => moveStock(tx, line.productId, line.qty));
