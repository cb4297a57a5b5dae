import {randomUUID} from 'node:crypto';
import mapKeys from 'lodash/mapKeys.js';
import {ADMIN_ROUTES} from '../../src/domain/catalogue/routes.js';
import {outletRecords, PINS} from '../../test/menu.js';

const KIND_OF_LIST = {
  areas: 'area',
  categories: 'category',
  modifierGroups: 'modifierGroup',
  paymentMethods: 'paymentMethod',
  products: 'product',
  staff: 'staff',
  stock: 'stock',
  tables: 'table',
  taxes: 'tax',
};

function kindOf(listName) {
  if (!KIND_OF_LIST[listName]) {
    throw new Error(
      `An outlet has no "${listName}". Use outlet, settings, ${Object.keys(KIND_OF_LIST).join(', ')}.`,
    );
  }
  return KIND_OF_LIST[listName];
}

function recordsFor({outlet, settings, ...lists}) {
  const records = outletRecords({
    settings,
    records: {
      ...mapKeys(lists, (_, name) => kindOf(name)),
      outlet: [{id: 'outlet', ...outlet}],
    },
  });
  return {
    ...records,
    staff: records.staff.map(person => ({pin: PINS[person.id], ...person})),
  };
}

const apiClient = (serverUrl, token) => async (method, route, data) => {
  const response = await fetch(serverUrl + route, {
    method,
    headers: {
      ...(data && {'content-type': 'application/json'}),
      ...(token && {authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify(data),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${route} got ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
};

/**
 * Signs up a new outlet and fills it with the records of test/menu.js. Each list in
 * `contents` adds records, or changes the default that has the same id.
 */
export async function signUpOutlet(serverUrl, contents = {}) {
  const account = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const {token, outletId} = await apiClient(serverUrl)(
    'POST',
    '/auth/sign-up',
    {
      ...account,
      // Leaves the letter A, and so receipt A-000001, to the first till.
      device: {id: 'back-office', name: 'Back office', letter: 'Z'},
    },
  );
  const api = apiClient(serverUrl, token);
  const save = (kind, list) => api('PUT', ADMIN_ROUTES[kind], {records: list});

  const records = recordsFor(contents);
  for (const [kind, list] of Object.entries(records)) {
    if (list.length > 0) {
      await save(kind, list);
    }
  }
  return {...account, id: outletId, token, records, api, save};
}
