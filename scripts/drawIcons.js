// Writes the app's icon, a receipt on the accent colour, for browsers, Android and iOS.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {launchOptions} from '../e2e/support/browser.js';
import {colors} from '../src/theme/colors.js';

// On Android's grid of 108, where any mask keeps the circle of 66 in the middle.
const RECEIPT = [
  'M42,33 h24 a4,4 0 0 1 4,4 v39 l-8,-5 l-8,5 l-8,-5 l-8,5 v-39 a4,4 0 0 1 4,-4 z',
  'M46,43 h16 a2,2 0 0 1 0,4 h-16 a2,2 0 0 1 0,-4 z',
  'M46,53 h9 a2,2 0 0 1 0,4 h-9 a2,2 0 0 1 0,-4 z',
].join(' ');

const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable';
const PNG_SIZES = {
  'web/public/icon-192.png': 192,
  'web/public/icon-512.png': 512,
  'ios/RestaurantPos/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
};

const svg = cornerRadius =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${colors.accentFill}"/>
  <path d="${RECEIPT}" fill="${colors.inverse}" fill-rule="evenodd"/>
</svg>
`;

/** The receipt alone, as the middle `span` units of the grid, drawn `dp` wide. */
const androidVector = (dp, span) =>
  `<!-- Written by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${span}"
    android:viewportHeight="${span}">
    <group android:translateX="${(span - 108) / 2}" android:translateY="${(span - 108) / 2}">
        <path
            android:fillColor="${colors.inverse}"
            android:fillType="evenOdd"
            android:pathData="${RECEIPT}" />
    </group>
</vector>
`;

function write(name, content) {
  const file = path.join(import.meta.dirname, '..', name);
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
}

write('web/icon.svg', svg(16));
write(`${ANDROID_DRAWABLES}/ic_receipt.xml`, androidVector(108, 108));
write(`${ANDROID_DRAWABLES}/ic_notification.xml`, androidVector(24, 48));

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
await page.goto(`data:image/svg+xml,${encodeURIComponent(svg(0))}`);
for (const [name, size] of Object.entries(PNG_SIZES)) {
  await page.setViewportSize({width: size, height: size});
  write(name, await page.screenshot());
}
await browser.close();
