import axios from 'axios';
import max from 'lodash/max.js';
import * as v from 'valibot';
import {Instant} from '../../src/domain/limits.js';
import {signUpOutlet} from '../../test/outletOnServer.js';

export const OWNER = {
  email: 'owner@example.com',
  password: 'a long pass phrase',
};

/** An axios client that resolves with whatever status comes. */
export const createClient = options =>
  axios.create({validateStatus: null, proxy: false, ...options});

export function dataOf({status, data}) {
  if (status !== 200) {
    throw new Error(`Answered ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

function withSession(client, {token, outletId, device}) {
  const headers = {Authorization: `Bearer ${token}`};
  return Object.assign(client.create({headers}), {token, outletId, device});
}

const enter = async (client, path, fields) =>
  withSession(client, dataOf(await client.post(path, {...OWNER, ...fields})));

/** These return a client that sends the token, with `token`, `outletId` and `device` on it. */
export const signUp = (client, fields) =>
  enter(client, '/auth/sign-up', fields);
export const signIn = (client, fields) =>
  enter(client, '/auth/sign-in', fields);

export const makeCode = async owner =>
  dataOf(await owner.post('/devices/code', {})).code;

/** As `signIn`, with a code that the `owner` makes for it. */
export async function pair(client, owner, device) {
  const code = await makeCode(owner);
  const joined = await client.post('/auth/join', {code, device});
  return withSession(client, dataOf(joined));
}

/** Signs up, and saves the menu, tables and staff that every test knows. */
export async function openOutlet(
  client,
  {email = OWNER.email, ...outlet} = {},
) {
  async function transport({body, token, ...request}) {
    const headers = {Authorization: `Bearer ${token}`};
    const {status, data} = await client({...request, headers, data: body});
    return {status, body: data};
  }
  return withSession(client, await signUpOutlet(transport, email, outlet));
}

// As the app does, a till says what time it has, so that a test may sell on any date.
function clockOf(changes) {
  const times = [changes].flat().map(change => change?.at);
  const now = max(times.filter(at => v.is(Instant, at)));
  return now && {now};
}

export const send = (device, changes, rest) =>
  device.post('/sync', {changes, clock: clockOf(changes), ...rest});

export const cursorOf = async device =>
  dataOf(await device.get('/snapshot')).cursor;

/** Every record written after `since`, through all pages. */
export async function download(device, since = 0) {
  const params = {since, wait: 0};
  const {records, cursor, more} = dataOf(await device.get('/sync', {params}));
  return more ? records.concat(await download(device, cursor)) : records;
}

export const ofKind = (records, wanted) =>
  records.filter(({kind}) => kind === wanted).map(({data}) => data);

export const downloadKind = async (device, kind) =>
  ofKind(await download(device), kind);
