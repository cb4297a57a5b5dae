import {test as base, expect} from '@playwright/test';
import {enterPin, signIn} from './admin.js';
import {SIZES} from './browser.js';
import {seatGuests} from './floor.js';
import {createOutletAt} from './outlet.js';
import {askForTheBill, outletSelling} from './payment.js';
import {addItems} from './register.js';
import {startServer} from './serverProcess.js';

export {expect};

export const test = base.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.dispose();
    },
    {scope: 'worker'},
  ],

  /** The real server, `{url, dataDir, kill(), start()}`, running when a test begins. */
  async server({workerServer}, provide) {
    await workerServer.start();
    await provide(workerServer);
  },

  baseURL: ({server}, provide) => provide(server.url),

  /** `createOutlet({products, settings, …})`: see `createOutletAt`. */
  createOutlet: ({server}, provide) =>
    provide(contents => createOutletAt(server.url, contents)),

  /** Makes any uncaught error in a browser context fail the test. */
  async watchForErrors({}, provide) {
    const errors = [];
    await provide(context =>
      context.on('weberror', event =>
        errors.push(event.error().stack || event.error().message),
      ),
    );
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  async context({context, watchForErrors}, provide) {
    watchForErrors(context);
    await provide(context);
  },

  /** `openDevice({size, …contextOptions})`: a new device's page, at Sign-in. */
  async openDevice({browser, watchForErrors}, provide) {
    const contexts = [];
    await provide(async ({size = 'tablet', ...options} = {}) => {
      const context = await browser.newContext({
        viewport: SIZES[size],
        ...options,
      });
      contexts.push(context);
      watchForErrors(context);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /**
   * `openTill(outlet, {size, staff})`: a new device's page, signed in and past Staff PIN.
   * `staff` is an id or a name; with null the page stays at Staff PIN.
   */
  openTill: ({openDevice}, provide) =>
    provide(async (outlet, {staff = 'mia', ...options} = {}) => {
      const page = await openDevice(options);
      await signIn(page, outlet);
      await page.getByRole('group', {name: 'Staff', exact: true}).waitFor();
      if (staff) {
        await enterPin(
          page,
          outlet.records.staff.find(
            ({id, name}) => id === staff || name === staff,
          ),
        );
      }
      return page;
    }),

  /** `openOrder(...items)`: a till of a new outlet, at the Register with those ordered for T1. */
  openOrder: ({createOutlet, openTill}, provide) =>
    provide(async (...items) => {
      const page = await openTill(await createOutlet());
      await seatGuests(page, 'T1');
      await addItems(page, ...items);
      return page;
    }),

  /** `openPayment(cents, settings)`: a till of a new outlet, at Payment for T1's bill of that sum. */
  openPayment: ({createOutlet, openTill}, provide) =>
    provide(async (cents, settings) => {
      const outlet = await createOutlet(outletSelling(cents, settings));
      const page = await openTill(outlet);
      await askForTheBill(page);
      return page;
    }),
});
