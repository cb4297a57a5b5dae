import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

/** One of OWASP's equivalent settings for scrypt, which takes 16 MB a hash. */
const PASSWORD_COST = {N: 2 ** 14, r: 8, p: 5};

const SALT_BYTES = 16;
const KEY_BYTES = 32;

// Keyboards differ in how they compose accents, hence the normal form.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

export async function hashPassword(password, cost = PASSWORD_COST) {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join(
    '$',
  );
}

export async function passwordMatches(password, hash) {
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = {N: Number(N), r: Number(r), p: Number(p)};
  const derived = await derive(password, salt, cost);
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
