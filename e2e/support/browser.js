import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell is the same engine without a window's chrome, and much lighter to start.
const PROGRAM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Leads to this machine, but as a LAN address does: the page is no secure context. */
export const LAN_HOST = 'till.test';

export const SIZES = {
  tablet: {width: 1280, height: 800},
  phone: {width: 390, height: 800},
};

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const found = PROGRAM_NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name)),
  ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

/** Playwright's options for the installed Chromium, kept from calling home. */
export const launchOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
  ],
});
