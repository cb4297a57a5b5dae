import omit from 'lodash/omit.js';

// A report is the error and its stack: no taps, addresses, bills or names.
const PRIVATE_OPTIONS = {
  sendDefaultPii: false,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  maxBreadcrumbs: 0,
  integrations: defaults =>
    defaults.filter(({name}) => name !== 'BrowserSession'),
  beforeSend: event =>
    omit(event, ['user', 'request', 'extra', 'contexts.device.name']),
};

async function startSentry() {
  if (process.env.SENTRY_DSN) {
    const {init, captureException} = await import('./sentry');
    init({dsn: process.env.SENTRY_DSN, ...PRIVATE_OPTIONS});
    return captureException;
  }
}

/**
 * Reports go to Sentry only in a build that was given SENTRY_DSN. When Sentry cannot be
 * loaded or reached they are dropped, and the till carries on.
 */
export function createCrashReports() {
  const started = startSentry().catch(() => undefined);
  return {
    capture(error, tags) {
      started.then(send => send?.(error, {tags}));
    },
  };
}
