/*
 * What both halves of each twin in src/services must do. A browser is sent `use` as text, so it
 * can refer to nothing outside itself. What only one half does is tested beside that half.
 */
export const SERVICE_CASES = [
  {
    twins: ['storage'],
    title: 'storage keeps the last value of a row until it is removed',
    async use({storage}) {
      await storage.setMany({kept: '1', removed: '2'});
      await storage.setMany({kept: 'Phở'});
      await storage.removeMany(['removed', 'unknown']);
      return [
        await storage.getAllKeys(),
        await storage.getMany(['kept', 'removed']),
      ];
    },
    gives: [['kept'], {kept: 'Phở', removed: null}],
  },
  {
    twins: ['secrets'],
    title: 'the token can be cleared, even when there is none',
    async use({secrets}) {
      await secrets.clear();
      await secrets.set('token');
      const kept = await secrets.get();
      await secrets.clear();
      return [kept, await secrets.get()];
    },
    gives: ['token', null],
  },
  {
    twins: ['counterCopy'],
    title: "one outlet's counters are never given for another",
    async use({counterCopy}) {
      await counterCopy.set('first', '7');
      return Boolean(await counterCopy.get('second'));
    },
    gives: false,
  },
  {
    twins: ['soleInstance'],
    title: 'the only instance owns the store, however often it asks',
    use: async ({soleInstance}) => [
      await soleInstance.acquire(() => {}),
      await soleInstance.acquire(() => {}),
    ],
    gives: [true, true],
  },
  {
    twins: ['device'],
    title: 'the device has a name and a time zone, and can list its risks',
    async use({device}) {
      device.askBeforeReload(false);
      const facts = [
        await device.name(),
        device.timeZone,
        await device.storageRisks(),
      ];
      return facts.map(fact => fact && typeof fact);
    },
    gives: ['string', 'string', 'object'],
  },
  {
    twins: ['network'],
    title: 'a watch of the network can be stopped before it has news',
    async use({network}) {
      const news = [];
      const stop = network.watch('http://till.test', each => news.push(each));
      stop();
      return news;
    },
    gives: [],
  },
  {
    twins: ['notification'],
    title:
      'a notice reaches its subscribers, whether or not the system shows it',
    async use({notifier}) {
      const heard = [];
      notifier.subscribe('order', ({title}) => heard.push(title));
      notifier.notify('order', {title: 'T1', body: 'Changed'});
      return heard;
    },
    gives: ['T1'],
  },
  {
    twins: ['share'],
    title: 'a file with any name can be shared',
    use: ({share}) =>
      share
        .file({name: 'Bar #1/2.csv', mimeType: 'text/csv', text: 'a,b'})
        .then(() => 'shared'),
    gives: 'shared',
  },
  {
    twins: ['printer'],
    title: 'the printer has the shape that the print queue counts on',
    use: async ({printer}) =>
      [printer.hasDialog, printer.print, printer.capture].map(
        part => typeof part,
      ),
    gives: ['boolean', 'function', 'function'],
  },
];
