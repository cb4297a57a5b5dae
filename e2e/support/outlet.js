import {randomUUID} from 'node:crypto';
import mapKeys from 'lodash/mapKeys.js';
import {outletRecords} from '../../test/menu.js';
import {signUpOutlet, withPin} from '../../test/outletOnServer.js';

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

export const sendTo =
  serverUrl =>
  async ({method, url, body, token}) => {
    const response = await fetch(serverUrl + url, {
      method,
      headers: {
        ...(body && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {status: response.status, body: text && JSON.parse(text)};
  };

/**
 * Signs up a new outlet and fills it with the records of test/menu.js. Each list
 * (`products`, `taxes`…) adds records, or changes the default that has the same id.
 */
export async function createOutletAt(
  serverUrl,
  {outlet, settings, ...lists} = {},
) {
  const contents = {
    settings,
    records: {
      ...mapKeys(lists, (_, name) => kindOf(name)),
      outlet: [{id: 'outlet', ...outlet}],
    },
  };
  const account = await signUpOutlet(
    sendTo(serverUrl),
    `${randomUUID()}@example.com`,
    contents,
  );
  const records = outletRecords(contents);
  const staff = records.staff.map(withPin);
  return {...account, records: {...records, staff}};
}
