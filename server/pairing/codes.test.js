import times from 'lodash/times.js';
import {MINUTE_MS} from '../../src/domain/calendar.js';
import {groupedCode} from '../../src/domain/pairing/index.js';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {
  dataOf,
  makeCode,
  openOutlet,
  OWNER,
  pair,
  signIn,
} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';
import {describeServer} from '../testing/testApp.js';

const PHONE = {id: 'phone', key: 'secret-of-the-phone', name: 'Phone'};
const statusOf = async device => (await device.get('/snapshot')).status;

describeServer('joining with a code', server => {
  let owner;
  beforeEach(async () => {
    owner = await openOutlet(server.client);
  });

  const join = (code, device) =>
    server.client.post('/auth/join', {code, device});
  const refusalOf = async (code, device) =>
    (await join(code, device)).data.code;
  const listed = async id =>
    dataOf(await owner.get('/devices')).devices.find(each => each.id === id);

  test('a code finds its outlet with no e-mail, however it is typed', async () => {
    const other = await openOutlet(server.client, {email: 'b@example.com'});
    const codes = [await makeCode(owner), await makeCode(other)];
    expect(dataOf(await owner.get('/devices/code'))).toEqual({usedBy: null});

    const typed = ` ${groupedCode(codes[0]).toLowerCase()} `;
    expect(dataOf(await join(typed, PHONE))).toMatchObject({
      outletId: owner.outletId,
      device: {id: 'phone', letter: 'A'},
      isPaired: true,
    });
    expect(dataOf(await join(codes[1])).outletId).toBe(other.outletId);
    expect(dataOf(await owner.get('/devices/code'))).toEqual({usedBy: 'phone'});
    expect((await listed('phone')).isPaired).toBe(true);
    expect((await listed(owner.device.id)).isPaired).toBe(false);
  });

  test('a mistyped code is told what a code looks like', async () => {
    expect(await join('ABC')).toMatchObject({
      status: 400,
      data: {fields: {code: expect.stringContaining('10 letters and digits')}},
    });
  });

  test('of devices that use one code together, one gets in', async () => {
    const code = await makeCode(owner);
    const answers = await Promise.all(times(5, () => join(code)));
    expect(answers.map(({status}) => status).sort()).toEqual([
      200, 401, 401, 401, 401,
    ]);
    expect(dataOf(await owner.get('/devices')).devices).toHaveLength(2);
  });

  test('a code ends after ten minutes, with the next code, and with its maker', async () => {
    const late = await makeCode(owner);
    server.clock.now = () => Date.now() + 10 * MINUTE_MS;
    expect(await refusalOf(late)).toBe('wrongCode');

    const replaced = await makeCode(owner);
    const last = await makeCode(owner);
    expect(await refusalOf(replaced)).toBe('wrongCode');

    dataOf(await owner.post('/auth/sign-out', {}));
    expect(await refusalOf(last)).toBe('wrongCode');
  });

  test('only the device that used a code can repeat it, until it is signed out', async () => {
    const code = await makeCode(owner);
    const {device} = dataOf(await join(code, PHONE));
    expect(dataOf(await join(code, PHONE)).device).toEqual(device);
    expect(await refusalOf(code, {...PHONE, key: 'guess'})).toBe('wrongCode');
    expect(await refusalOf(code, {id: 'phone'})).toBe('wrongCode');

    dataOf(await owner.post('/devices/phone/sign-out', OWNER));
    expect(await refusalOf(code, PHONE)).toBe('wrongCode');
  });

  test('another device’s id is refused, and the code stays good', async () => {
    const till = await signIn(server.client, {device: {id: 'till', key: 'k'}});
    dataOf(await till.post('/auth/sign-out', {}));
    const code = await makeCode(owner);
    for (const id of [owner.device.id, 'till']) {
      expect(await refusalOf(code, {id, key: 'guess'})).toBe('deviceTaken');
      expect(await refusalOf(code, {id})).toBe('deviceTaken');
    }
    const {letter} = owner.device;
    expect(dataOf(await join(code, {letter})).device.letter).toBe('B');
    expect(await statusOf(owner)).toBe(200);
  });

  test('a device that had the password keeps its letter, and loses its old token', async () => {
    const before = await signIn(server.client, {device: PHONE});
    const after = await pair(server.client, owner, PHONE);
    expect(after.device).toEqual(before.device);
    expect([await statusOf(before), await statusOf(after)]).toEqual([401, 200]);
  });

  test('so does one that never had a key, once it is signed out', async () => {
    const before = await signIn(server.client, {device: {id: 'phone'}});
    dataOf(await before.post('/auth/sign-out', {}));
    const after = await pair(server.client, owner, PHONE);
    expect(after.device.letter).toBe(before.device.letter);
  });

  test('the password lifts the limits, but only that of its own outlet', async () => {
    const {device, outletId} = await pair(server.client, owner, PHONE);
    const email = 'b@example.com';
    await openOutlet(server.client, {email});
    await expect(
      signIn(server.client, {email, device: PHONE, outletId}),
    ).rejects.toThrow('wrongPassword');

    const lifted = await signIn(server.client, {device: PHONE, outletId});
    expect(lifted.device).toEqual(device);
    expect((await lifted.get('/devices')).status).toBe(200);
    expect((await listed('phone')).isPaired).toBe(false);
  });

  test('the owner signs it out, alone or by a new password', async () => {
    const first = await pair(server.client, owner, PHONE);
    const second = await pair(server.client, owner);
    dataOf(await owner.post('/devices/phone/sign-out', OWNER));
    expect([await statusOf(first), await statusOf(second)]).toEqual([401, 200]);

    const change = {...OWNER, newPassword: 'another long phrase'};
    dataOf(await owner.post('/auth/password', change));
    expect(await statusOf(second)).toBe(401);
  });
});

describe.each(DIALECTS)('a running server, on %s', dialect => {
  const {newPlace, newServer} = cleanedUpAfterEach();

  test('slows guessing, and logs no code', async () => {
    const {client, stop, url} = await newServer(await newPlace(dialect), {
      AUTH_RATE_LIMIT: '3',
      LOG_LEVEL: 'info',
    });
    const owner = await openOutlet(client);
    const {code, addresses} = dataOf(await owner.post('/devices/code', {}));
    expect(addresses).toEqual([url]);
    const statuses = [];
    for (const typed of [code, code, `${code}0`, code]) {
      statuses.push((await client.post('/auth/join', {code: typed})).status);
    }
    expect(statuses).toEqual([200, 401, 400, 429]);
    const {output} = await stop();
    expect(output).toContain('/auth/join');
    expect(output).not.toContain(code);
  });

  test('says whether sign-up is open, and takes codes when it is not', async () => {
    const {client} = await newServer(await newPlace(dialect), {
      SIGN_UP: 'first',
    });
    expect(dataOf(await client.get('/auth/sign-up'))).toEqual({isOpen: true});
    const owner = await openOutlet(client);
    expect(dataOf(await client.get('/auth/sign-up'))).toEqual({isOpen: false});
    expect(await statusOf(await pair(client, owner))).toBe(200);
  });

  if (dialect === 'postgres') {
    test('shares its codes with another instance, and each works once', async () => {
      const place = await newPlace(dialect);
      const servers = await Promise.all(times(2, () => newServer(place)));
      const code = await makeCode(await openOutlet(servers[0].client));
      const answers = await Promise.all(
        times(6, n => servers[n % 2].client.post('/auth/join', {code})),
      );
      expect(answers.filter(({status}) => status === 200)).toHaveLength(1);
    });
  }
});
