import {createTill} from '../till.js';
import {
  dataOf,
  pair,
  send,
  signIn,
  signUp,
} from '../../server/testing/outlet.js';
import {storedRows} from '../../server/testing/requests.js';
import {sell} from '../../server/testing/sales.js';
import {describeServer} from '../../server/testing/testApp.js';
import {selectDevice} from '../../src/store/session/selectors.js';
import {sellSoup} from '../sales.js';
import {disconnect, openRestorable} from './outlet.js';

describeServer('data that another tool put back', server => {
  let outlet;
  const epoch = async () => dataOf(await outlet.owner.get('/snapshot')).epoch;
  const billIds = async () =>
    (await outlet.onServer('order')).map(({id}) => id).sort();
  const trailAfter = async (device, trail) =>
    dataOf(await device.get('/trail', {params: {trail}})).trail;

  beforeEach(async () => {
    outlet = await openRestorable(server);
  });

  test.each([0, 5])(
    'is noticed after %i further sales, and every till then has every sale',
    async count => {
      const [a, b] = [await outlet.openDevice(), await outlet.openDevice()];
      await outlet.connect(a, b);
      const putBack = await outlet.copyData();
      await disconnect(b);
      await sellSoup(a, 'lost');
      await outlet.connect(a);
      await disconnect(a);
      await putBack();

      const since = ['s1', 's2', 's3', 's4', 's5'].slice(0, count);
      for (const id of since) {
        await sellSoup(b, id);
      }
      await outlet.connect(b);
      expect(await epoch()).toBe(0);
      await outlet.connect(a, b);

      expect(await epoch()).toBeGreaterThan(0);
      expect(await billIds()).toEqual(['lost', ...since]);
      for (const bill of await outlet.onServer('order')) {
        expect([a.order(bill.id), b.order(bill.id)]).toEqual([bill, bill]);
      }
    },
  );

  test('leaves no two devices with one receipt letter', async () => {
    const till = await outlet.openDevice();
    await outlet.connect(till);
    const putBack = await outlet.copyData();
    const lost = await signIn(server.client, {device: {id: 'lost'}});
    await outlet.connect(till);
    await disconnect(till);
    await putBack();
    const early = await signIn(server.client, {device: {id: 'early'}});
    expect(early.device.letter).toBe(lost.device.letter);

    await outlet.connect(till);
    expect((await early.get('/snapshot')).status).toBe(401);
    const letters = [till.select(selectDevice).letter];
    for (const id of ['lost', 'early', 'new']) {
      letters.push((await signIn(server.client, {device: {id}})).device.letter);
    }
    expect(letters.slice(0, 2)).toEqual(['A', 'B']);
    expect(new Set(letters).size).toBe(4);
  });

  test('cannot be claimed with a made-up mark, cursor or piece, nor with another outlet’s', async () => {
    const {owner} = outlet;
    const {mark} = await trailAfter(owner);
    await send(owner, sell(createTill(), 'sale'));
    const {sealed} = await trailAfter(owner, mark);
    const stranger = await signUp(server.client, {email: 'other@example.com'});
    const theirs = (await trailAfter(stranger)).mark;
    const stored = await storedRows(server.db, owner.outletId);
    const giveBack = (device, piece) =>
      device.post('/trail', {
        trail: 'none',
        heldEpoch: 0,
        pieces: [piece],
        more: false,
      });

    const later = mark.replace(/^0\.\d+/, '0.99999');
    for (const trail of [later, theirs, 'x']) {
      const refused = await send(owner, [], {trail});
      expect(refused).toMatchObject({status: 412, data: {epoch: 0}});
      const found = await owner.post('/trail/find', {marks: [trail]});
      expect(found.data).toMatchObject({fates: ['lost'], epoch: 0});
    }
    await owner.get('/sync', {params: {since: 99_999, wait: 0}});
    expect((await giveBack(owner, `AAAA${sealed}`)).status).toBe(400);
    expect((await giveBack(stranger, sealed)).status).toBe(400);
    expect((await giveBack(owner, sealed)).status).toBe(200);

    const isNote = row => row.includes('"trail/');
    const now = await storedRows(server.db, owner.outletId);
    expect(now.filter(row => !isNote(row))).toEqual(
      stored.filter(row => !isNote(row)),
    );
  });

  test('does not let a paired device’s refused write in by the replay', async () => {
    const {owner} = outlet;
    const phone = await pair(server.client, owner, {id: 'phone'});
    const putBack = await outlet.copyData();
    await putBack({isTold: true});
    const {mark} = await trailAfter(phone);
    const carl = {id: 'carl', name: 'Carl', role: 'manager'};
    const payload = {kind: 'staff', data: carl};
    await send(phone, [{id: 'c', type: 'record.restore', at: 1, payload}]);
    const {sealed} = await trailAfter(phone, mark);
    expect(Buffer.from(sealed, 'base64').includes('carl')).toBe(false);

    await putBack({isTold: true});
    const body = {trail: 'none', heldEpoch: 0, pieces: [sealed], more: false};
    dataOf(await phone.post('/trail', body));
    expect(await outlet.onServer('staff')).toContainEqual(
      expect.objectContaining({id: 'carl', role: 'cashier'}),
    );
  });
});
