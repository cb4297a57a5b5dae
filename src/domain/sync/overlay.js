import {isOpen} from '../orders/status.js';
import {movedStock} from './stock.js';

/** The records of `source` as they would be after a change's outcome, which is not kept. */
export function overlaid(source, {writes, stockMoves}) {
  const written = (kind, id) =>
    writes.find(write => write.kind === kind && write.id === id)?.data;
  return {
    get: (kind, id) =>
      stockMoves
        .filter(({productId}) => kind === 'stock' && productId === id)
        .reduce(
          (stock, {delta}) => movedStock(stock, delta),
          written(kind, id) ?? source.get(kind, id),
        ),
    openOrdersAt: tableId =>
      [
        ...source.openOrdersAt(tableId).filter(({id}) => !written('order', id)),
        ...writes.filter(({kind}) => kind === 'order').map(({data}) => data),
      ].filter(order => isOpen(order) && order.tableId === tableId),
  };
}
