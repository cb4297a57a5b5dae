import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from './errors.js';

const SELF = "'self'";

// Tills are often served over plain HTTP on a LAN, so nothing here may demand TLS.
const headersAllowing = otherOrigins => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      baseUri: [SELF],
      connectSrc: [SELF, 'data:', 'blob:', ...otherOrigins],
      fontSrc: [SELF, 'data:'],
      formAction: [SELF],
      frameAncestors: [SELF],
      imgSrc: [SELF, 'data:', 'blob:'],
      objectSrc: ["'none'"],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
    },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: false,
});

/**
 * Helmet itself, since its Fastify plugin works the policy out again for every request.
 * No browser can open a route that needs a token as a page, so those do without a page's headers.
 */
export function addSecurityHeaders(app, otherOrigins) {
  const setPageHeaders = helmet(headersAllowing(otherOrigins));
  const setDataHeaders = helmet.xContentTypeOptions();
  app.addHook('onRequest', (request, reply, done) => {
    const setHeaders = 'session' in request ? setDataHeaders : setPageHeaders;
    setHeaders(request.raw, reply.raw, done);
  });
}

/** Limits, for each address, the routes that opt in with `config.rateLimit`. */
export const limitAttempts = (app, perMinute) =>
  app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, {ttl}) =>
      new ApiError(429, 'tooOften', serverText.tooOften(Math.ceil(ttl / 1000))),
  });
