// Usage: node server/testing/runCrashDrill.js [rounds]
import {crashDrill} from './crashDrill.js';
import {createPlace, DIALECTS} from './places.js';

const rounds = Number(process.argv[2] ?? 100);

for (const dialect of DIALECTS) {
  const place = await createPlace(dialect);
  const showProgress = () => process.stderr.write('.');
  const sales = await crashDrill(place, rounds, showProgress).finally(
    place.remove,
  );
  process.stdout.write(
    `\n${dialect}: ${rounds} kills, ${sales} sales, none lost\n`,
  );
}
