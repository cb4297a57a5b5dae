import sockets from 'node:net';
import {PNG} from 'pngjs';
import {listenAsPrinter} from '../../../test/escPosListener.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {createTill} from '../../../test/till.js';
import {printRequest} from 'domain/printing/jobs';
import {createNetworkPrinter} from './networkPrinter';

const HEIGHT = 600;
const isBlack = (x, y) => (x + 3 * y) % 7 === 0;

async function capture(_, {dots}) {
  const png = new PNG({width: dots, height: HEIGHT});
  for (let at = 0; at < dots * HEIGHT; at += 1) {
    png.data.writeUInt32BE(
      isBlack(at % dots, Math.floor(at / dots)) ? 0xff : 0xffffffff,
      at * 4,
    );
  }
  return `data:image/png;base64,${PNG.sync.write(png).toString('base64')}`;
}

function printTo({address}, {settings, job, timeoutMs = 30_000} = {}) {
  const till = createTill({
    settings: {...settings, 'printer.receipt': address},
  });
  const request = printRequest(
    {station: 'receipt', documents: [{}], ...job},
    till.settings,
  );
  return createNetworkPrinter({sockets, capture, timeoutMs}).print(request);
}

async function received(options) {
  const listener = await listenAsPrinter();
  await printTo(listener, options).finally(listener.close);
  return listener.jobs[0];
}

const countOf = name => async settings =>
  (await received({settings})).commands.filter(command => command === name)
    .length;

test('the picture arrives dot for dot, with no text that a printer could obey', async () => {
  const {width, dots, commands} = await received();
  expect(dots).toHaveLength(576 * HEIGHT);
  expect(
    dots.every(
      (dot, at) => Boolean(dot) === isBlack(at % width, Math.floor(at / width)),
    ),
  ).toBe(true);
  expect(commands).not.toContain('text');
});

test('the drawer opens without feeding paper', async () => {
  const {commands} = await received({job: {documents: [], opensDrawer: true}});
  expect(
    commands.filter(name => ['drawer', 'feed', 'cut'].includes(name)),
  ).toEqual(['drawer']);
});

settingEffect(
  'printer.paper',
  [
    ['58 mm', 384],
    ['80 mm', 576],
  ],
  async settings => (await received({settings})).width,
);
settingEffect(
  'printer.cut',
  [
    [true, 1],
    [false, 0],
  ],
  countOf('cut'),
);
settingEffect(
  'printer.feedLines',
  [
    [0, 0],
    [5, 5],
  ],
  countOf('feed'),
);

test('a refused connection fails, with nothing printed', async () => {
  const listener = await listenAsPrinter();
  await listener.close();
  await expect(printTo(listener)).rejects.toMatchObject({
    mayHavePrinted: false,
  });
});

test.each([
  ['stalls', socket => socket.pause()],
  [
    'drops in mid job',
    socket => socket.once('data', () => socket.resetAndDestroy()),
  ],
])('a printer that %s fails, and may have printed', async (_, misbehave) => {
  const listener = await listenAsPrinter(misbehave);
  const printing = printTo(listener, {timeoutMs: 500}).finally(listener.close);
  await expect(printing).rejects.toMatchObject({
    message: 'Printer not reachable',
    mayHavePrinted: true,
  });
});
