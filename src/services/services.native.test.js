import notifee, {AuthorizationStatus} from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import {captureException, init} from '@sentry/react-native';
import {setImmediate as settle} from 'node:timers/promises';
import {Platform} from 'react-native';
import {writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import {createServices} from './index';

beforeEach(() => {
  jest.clearAllMocks();
});

test('storage keeps rows until they are removed', async () => {
  const {storage} = createServices();
  await storage.setMany({kept: '1', removed: '2'});
  await storage.removeMany(['removed']);

  expect(await storage.getMany(['kept', 'removed'])).toEqual({
    kept: '1',
    removed: null,
  });
  expect(await storage.getAllKeys()).toEqual(['kept']);
});

test('the token is kept until it is cleared', async () => {
  const {secrets} = createServices();
  await secrets.set('token');
  expect(await secrets.get()).toBe('token');
  await secrets.clear();
  expect(await secrets.get()).toBeNull();
});

test('ids are 16 URL-safe characters, and differ', () => {
  const {ids} = createServices();
  expect(ids.next()).toMatch(/^[\w-]{16}$/);
  expect(ids.next()).not.toBe(ids.next());
});

test('being online means that our own server answers', () => {
  const onChange = jest.fn();
  createServices().network.watch('http://till.test', onChange);

  expect(NetInfo.configure.mock.calls).toMatchObject([
    [
      {
        reachabilityUrl: 'http://till.test/health',
        useNativeReachability: false,
      },
    ],
  ]);
  const [[report]] = NetInfo.addEventListener.mock.calls;
  [null, true, false].forEach(isInternetReachable =>
    report({isInternetReachable}),
  );
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test("a shared file's name cannot leave the cache folder", async () => {
  await createServices().share.file({
    name: '../Bar #1.csv',
    mimeType: 'text/csv',
    text: 'a,b',
  });

  expect(writeFile).toHaveBeenCalledWith('/caches/..-Bar-1.csv', 'a,b', 'utf8');
  expect(Share.open.mock.calls).toMatchObject([
    [{url: 'file:///caches/..-Bar-1.csv', type: 'text/csv'}],
  ]);
});

test('a picture is shared as a file of its own name', async () => {
  await createServices().share.image({
    name: 'A-000001.png',
    uri: 'data:image/png;base64,iVBO',
  });

  expect(writeFile).toHaveBeenCalledWith(
    '/caches/A-000001.png',
    'iVBO',
    'base64',
  );
  expect(Share.open.mock.calls).toMatchObject([
    [{url: 'file:///caches/A-000001.png', type: 'image/png'}],
  ]);
});

describe('a notification', () => {
  const notice = {title: 'T<b>1', body: 'Changed'};

  test("shows a table's name as text on Android", async () => {
    const system = jest.replaceProperty(Platform, 'OS', 'android');
    createServices().notifier.notify('order', notice);
    await settle();
    system.restore();

    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{title: 'T&lt;b&gt;1', body: 'Changed'}],
    ]);
  });

  test('is not shown without permission', async () => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
    createServices().notifier.notify('order', notice);
    await settle();

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('crash reports', () => {
  const error = new Error('Sync failed');

  async function captureWith(dsn) {
    const environment = jest.replaceProperty(process, 'env', {SENTRY_DSN: dsn});
    createServices().crashReports.capture(error, {area: 'sync'});
    await settle();
    environment.restore();
  }

  test('go nowhere without a DSN', async () => {
    await captureWith('');

    expect(init).not.toHaveBeenCalled();
    expect(captureException).not.toHaveBeenCalled();
  });

  test('go to Sentry with nothing about the person', async () => {
    await captureWith('https://key@sentry.test/1');

    expect(captureException).toHaveBeenCalledWith(error, {
      tags: {area: 'sync'},
    });
    const [[{beforeSend}]] = init.mock.calls;
    const event = {
      user: {id: 'mia'},
      contexts: {device: {name: "Mia's iPad", model: 'iPad'}},
    };
    expect(beforeSend(event)).toEqual({contexts: {device: {model: 'iPad'}}});
  });
});
