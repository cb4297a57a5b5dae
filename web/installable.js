import {VitePWA} from 'vite-plugin-pwa';
import {colors} from '../src/theme/colors.js';

const icon = (size, purpose) => ({
  src: `icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

/** Builds the service worker, and the manifest that puts the app on a home screen. */
export const installable = VitePWA({
  strategies: 'injectManifest',
  srcDir: '.',
  filename: 'serviceWorker.js',
  injectRegister: false,
  includeManifestIcons: false,
  injectManifest: {
    globPatterns: ['**/*'],
    globIgnores: ['manifest.webmanifest'],
    rollupFormat: 'iife',
  },
  integration: {
    configureCustomSWViteBuild(config) {
      config.logLevel = 'warn';
    },
  },
  manifest: {
    name: 'Restaurant POS',
    short_name: 'POS',
    display: 'standalone',
    background_color: colors.background,
    theme_color: colors.navy,
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  },
});
