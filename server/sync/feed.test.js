import times from 'lodash/times.js';
import {cursorOf, signUp} from '../testing/outlet.js';
import {describeServer} from '../testing/testApp.js';
import {openFeed} from './feed.js';

describeServer('waiting devices', server => {
  let feed;
  let owner;
  let seq;
  const wait = () =>
    feed.next({outletId: owner.outletId, seq}, {since: seq, mayWait: true});

  async function write() {
    await owner.put('/areas', {records: [{id: 'roof', name: 'Roof'}]});
    feed.announce(owner.outletId, seq + 1);
  }

  beforeEach(async () => {
    owner = await signUp(server.client);
    seq = await cursorOf(owner);
    feed = await openFeed(server.database, server.app.log);
  });
  afterEach(() => {
    jest.useRealTimers();
    return feed.close();
  });

  test('a thousand are woken with one page, read once', async () => {
    const waiting = Promise.all(times(1000, wait));
    await write();
    expect([...new Set(await waiting)]).toMatchObject([{rows: [{id: 'roof'}]}]);
  });

  test('a write just before the wait begins is not missed', async () => {
    await write();
    expect(await wait()).toMatchObject({cursor: seq + 1});
  });

  test('with no news of their own outlet they are answered after seven seconds', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    const answered = jest.fn();
    wait().then(answered);
    feed.announce('another outlet', seq + 1);
    await jest.advanceTimersByTimeAsync(6999);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith({rows: [], cursor: seq, more: false});
  });
});
