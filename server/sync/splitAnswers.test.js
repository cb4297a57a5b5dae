import {createTill} from '../../test/till.js';
import {cursorOf, dataOf, openOutlet, send, signIn} from '../testing/outlet.js';
import {changesOf, splitInTwo, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';

describeServer('the answer to a change of one bill of a split', server => {
  test('holds the other bills that changed since its device last heard, and no more', async () => {
    const first = await openOutlet(server.client);
    const second = await signIn(server.client);
    const till = createTill();
    await send(first, [
      ...takeOrder(till, 'bill'),
      ...splitInTwo(till, 'bill'),
    ]);
    const [ours, theirs] = till.order('bill').childOrderIds;
    const other = till.copy('B');
    const addTea = (by, orderId, cursor) =>
      changesOf(by, () =>
        by.make('line.add', {orderId, productId: 'tea'}, {cursor}),
      );
    const answerTo = async cursor =>
      dataOf(await send(first, addTea(till, ours, cursor)))
        .records.map(({id}) => id)
        .sort();

    const before = await cursorOf(first);
    await send(second, addTea(other, theirs, before));
    expect(await answerTo(before)).toEqual([ours, theirs, 'bill'].sort());
    expect(await answerTo(await cursorOf(first))).toEqual(
      [ours, 'bill'].sort(),
    );
  });
});
