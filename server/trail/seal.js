import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import {deflateRawSync, inflateRawSync} from 'node:zlib';

// Devices carry the trail for the server. With the outlet's key, they can neither read nor forge it.

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG = {authTagLength: 16};

const keyed = (key, text) => createHmac('sha256', key).update(text).digest();

export const newTrailKey = () => randomBytes(32).toString('hex');

export function seal(key, value) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyed(key, 'seal'), iv, TAG);
  const packed = deflateRawSync(JSON.stringify(value), {level: 1});
  const body = [cipher.update(packed), cipher.final()];
  return Buffer.concat([iv, ...body, cipher.getAuthTag()]).toString('base64');
}

/** Undefined for anything that was not sealed with this key. */
export function unseal(key, sealed) {
  const bytes = Buffer.from(sealed, 'base64');
  const [iv, tagAt] = [bytes.subarray(0, IV_BYTES), -TAG.authTagLength];
  try {
    const cipher = createDecipheriv(CIPHER, keyed(key, 'seal'), iv, TAG);
    cipher.setAuthTag(bytes.subarray(tagAt));
    const body = cipher.update(bytes.subarray(IV_BYTES, tagAt));
    return JSON.parse(inflateRawSync(Buffer.concat([body, cipher.final()])));
  } catch {
    return undefined;
  }
}

/** A mark is the server's signed word that a row was in the trail, in that epoch. */
export function markOf({trailKey, epoch}, {seq, position, id}) {
  const text = [epoch, seq, position, id].join('.');
  return `${text}.${keyed(trailKey, text).toString('base64url', 0, 16)}`;
}

/** `{epoch, seq, position, id}`, or undefined for a mark that this key did not sign. */
export function readMark({trailKey}, mark) {
  const parts = mark.split('.');
  const [epoch, seq, position] = parts.map(Number);
  const row = {epoch, seq, position, id: parts[3]};
  const [a, b] = [mark, markOf({trailKey, epoch}, row)].map(text =>
    keyed(trailKey, text),
  );
  // Hashes are compared, so that the time taken says nothing about the signature.
  return a.equals(b) ? row : undefined;
}
