import {setTimeout} from 'node:timers/promises';

/** Resolves with the first truthy result of `look()`, which is tried for half a minute. */
export async function eventually(look) {
  for (let tries = 0; tries < 600; tries += 1) {
    const found = await look();
    if (found) {
      return found;
    }
    await setTimeout(50);
  }
  throw new Error(`It never came true: ${look}`);
}
