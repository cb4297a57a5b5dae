import {ADMIN_ROUTES} from '../src/domain/catalogue/routes.js';
import {outletRecords, PINS} from './menu.js';

// Leaves the letter A, and so receipt A-000001, to the first till.
const device = {id: 'back-office', name: 'Back office', letter: 'Z'};

export const withPin = staff => ({pin: PINS[staff.id], ...staff});

/**
 * Signs up an outlet and fills it through the admin routes.
 * `send({method, url, body, token})` returns `{status, body}`; for the rest see `outletRecords`.
 */
export async function signUpOutlet(send, email, contents) {
  const account = {email, password: 'a long pass phrase'};
  const call = async (method, url, body) => {
    const answer = await send({method, url, body, token: account.token});
    if (answer.status >= 400) {
      throw new Error(`${method} ${url}: ${JSON.stringify(answer.body)}`);
    }
    return answer.body;
  };
  const save = (kind, records) => call('PUT', ADMIN_ROUTES[kind], {records});

  Object.assign(
    account,
    await call('POST', '/auth/sign-up', {...account, device}),
  );
  for (const [kind, records] of Object.entries(outletRecords(contents))) {
    if (records.length > 0) {
      await save(kind, kind === 'staff' ? records.map(withPin) : records);
    }
  }
  return {...account, call, save};
}

export const sendToFake =
  server =>
  async ({method, url, body, token}) => {
    const headers = token && {authorization: `Bearer ${token}`};
    const answer = await server.app.inject({method, url, body, headers});
    return {status: answer.statusCode, body: answer.body && answer.json()};
  };

/** Every record of the outlet, as a new reader of the API would page through them. */
export async function allRecords(outlet) {
  const records = [];
  for (let page = {cursor: 0, more: true}; page.more;) {
    page = await outlet.call('GET', `/sync?since=${page.cursor}&wait=0`);
    records.push(...page.records);
  }
  return records;
}

export async function ordersOnServer(outlet) {
  const records = await allRecords(outlet);
  return records.filter(({kind}) => kind === 'order').map(({data}) => data);
}
