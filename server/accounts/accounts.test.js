import {OWNER, cursorOf, signIn, signUp} from '../testing/outlet.js';
import {describeServer} from '../testing/testApp.js';

const statusOf = async device => (await device.get('/snapshot')).status;

describeServer('accounts', server => {
  const attempt = (path, fields) =>
    server.client.post(path, {...OWNER, ...fields});

  test('an e-mail is the same in any letter case and with spaces around it', async () => {
    const {outletId} = await signUp(server.client, {
      email: " O'Neil@Example.com ",
    });
    const again = await signIn(server.client, {email: "o'neil@example.COM\t"});
    expect(again.outletId).toBe(outletId);
  });

  test('a password is the same however its accents are composed', async () => {
    await signUp(server.client, {password: 'caf\u00e9 au lait'});
    const {status} = await attempt('/auth/sign-in', {
      password: 'cafe\u0301 au lait',
    });
    expect(status).toBe(200);
  });

  test.each([
    ['/auth/sign-up', {email: 'OWNER@example.com'}, 409, 'email'],
    ['/auth/sign-up', {email: 'no address'}, 400, 'email'],
    [
      '/auth/sign-up',
      {email: 'b@example.com', password: 'short'},
      400,
      'password',
    ],
    ['/auth/sign-in', {password: 'wrong horse'}, 401, 'password'],
    ['/auth/sign-in', {email: 'nobody@example.com'}, 401, 'password'],
  ])(
    '%s with %j is refused beside the field',
    async (path, sent, code, field) => {
      await signUp(server.client);
      const {status, data} = await attempt(path, sent);
      expect(status).toBe(code);
      expect(Object.keys(data.fields)).toEqual([field]);
    },
  );

  test('two sign-ups at once make one account', async () => {
    const answers = await Promise.all([
      attempt('/auth/sign-up'),
      attempt('/auth/sign-up'),
    ]);
    expect(answers.map(({status}) => status).sort()).toEqual([200, 409]);
  });

  test('neither password nor token is stored', async () => {
    const {token} = await signUp(server.client);
    const stored = JSON.stringify([
      await server.db.selectFrom('outlets').selectAll().execute(),
      await server.db.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).toContain('scrypt$');
    expect(stored).not.toContain(OWNER.password);
    expect(stored).not.toContain(token.split('.')[1]);
  });

  test('a device keeps its letter, and gets one it asks for only if it is free', async () => {
    await signUp(server.client, {device: {id: 'till', name: 'Till'}});
    const letterOf = async device =>
      (await signIn(server.client, {device})).device.letter;
    expect(await letterOf({id: 'phone'})).toBe('B');
    expect(await letterOf({id: 'till', letter: 'Q'})).toBe('A');
    expect(await letterOf({id: 'bar', letter: 'Q'})).toBe('Q');
    expect(await letterOf({id: 'patio', letter: 'Q'})).toBe('C');
  });

  test('devices that sign in together get different letters, past Z', async () => {
    const owner = await signUp(server.client);
    await Promise.all(Array.from({length: 27}, () => signIn(server.client)));
    const {data} = await owner.get('/devices');
    expect(data.devices.map(({letter}) => letter)).toEqual([
      ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
      'AA',
      'AB',
    ]);
  });

  test('the owner signs a lost tablet out with the password', async () => {
    const owner = await signUp(server.client);
    const lost = await signIn(server.client, {
      device: {id: 'lost', name: 'Bar'},
    });
    await owner.put('/devices/current', {name: ' Front '});

    const refused = await owner.post('/devices/lost/sign-out', {
      password: 'guess',
    });
    expect([refused.status, await statusOf(lost)]).toEqual([403, 200]);

    await owner.post('/devices/lost/sign-out', OWNER);
    expect([await statusOf(owner), await statusOf(lost)]).toEqual([200, 401]);
    expect((await owner.get('/devices')).data.devices).toMatchObject([
      {name: 'Front', letter: 'A', signedIn: true},
      {
        name: 'Bar',
        letter: 'B',
        signedIn: false,
        lastSeenAt: expect.any(Number),
      },
    ]);
  });

  test('a device that is signed out while it waits hears nothing more', async () => {
    const owner = await signUp(server.client);
    const lost = await signIn(server.client, {device: {id: 'lost'}});
    const waiting = lost.get('/sync', {params: {since: await cursorOf(lost)}});
    await owner.post('/devices/lost/sign-out', OWNER);
    await owner.put('/areas', {records: [{id: 'roof', name: 'Roof'}]});
    expect(JSON.stringify((await waiting).data)).not.toContain('Roof');
  });

  test('signing out ends only that device', async () => {
    const owner = await signUp(server.client);
    const other = await signIn(server.client);
    await other.post('/auth/sign-out');
    expect([await statusOf(owner), await statusOf(other)]).toEqual([200, 401]);
  });

  test('a password change needs the old one, and signs the others out', async () => {
    const owner = await signUp(server.client);
    const other = await signIn(server.client);
    const newPassword = 'battery staple';
    const change = password =>
      owner.post('/auth/password', {password, newPassword});
    const verify = password => owner.post('/auth/verify', {password});

    expect((await change('guess')).status).toBe(403);
    expect((await change(OWNER.password)).status).toBe(200);
    expect([await statusOf(owner), await statusOf(other)]).toEqual([200, 401]);
    expect((await verify(OWNER.password)).status).toBe(403);
    expect((await verify(newPassword)).status).toBe(204);
  });
});
