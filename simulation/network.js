const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
const never = () => new Promise(() => {});

const FAULTS = [
  'lost request',
  'lost reply',
  'late request',
  'late reply',
  'doubled request',
  '5xx before the commit',
  '5xx after the commit',
];

/**
 * An axios adapter for one device's link to the server. Each message takes a random time,
 * which reorders them; with the world's `faultPct`, one of the faults above strikes too.
 */
export function createLink(world, isCut) {
  const {random} = world;

  async function exchange(config, fault) {
    const travel = leg =>
      wait(
        fault === `late ${leg}` ? random.int(2000, 20_000) : random.int(1, 60),
      );
    const badGateway = {status: 502, data: '<html>', headers: {}, config};

    if (fault === 'doubled request') {
      wait(random.int(1, 15_000)).then(() =>
        world.deliver(config).catch(() => {}),
      );
    }
    await (fault === 'lost request' ? never() : travel('request'));
    if (fault === '5xx before the commit') {
      return badGateway;
    }
    const response = await world.deliver(config);
    await (fault === 'lost reply' || isCut() ? never() : travel('reply'));
    return fault === '5xx after the commit' ? badGateway : response;
  }

  return config =>
    new Promise((resolve, reject) => {
      if (isCut()) {
        reject(new Error('No network'));
        return;
      }
      const fault = random.chance(world.faultPct) && random.pick(FAULTS);
      world.count(fault || 'sound request');
      const timer = setTimeout(
        () => reject(new Error('Timed out')),
        config.timeout,
      );
      exchange(config, fault)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
}
