import axios, {AxiosError, CanceledError} from 'axios';

const unreachable = config =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

async function inject(app, config) {
  const {pathname, search} = new URL(axios.getUri(config), 'http://fake');
  const answer = await app.inject({
    method: config.method,
    url: pathname + search,
    headers: config.headers.toJSON(),
    payload: config.data,
  });
  const {statusCode: status, headers, body: data} = answer;
  const response = {status, headers, data, config};
  if (config.validateStatus && !config.validateStatus(status)) {
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, undefined, config, undefined, response);
  }
  return response;
}

/**
 * An axios adapter that hands requests straight to the Fastify app of `currentApp()`,
 * and a switch that makes them fail as on a dead network, those under way too.
 */
export function createInjectAdapter(currentApp) {
  const underWay = new Set();
  let isOffline = false;

  const httpAdapter = config =>
    new Promise((resolve, reject) => {
      const cut = () => reject(unreachable(config));
      const cancel = () => reject(new CanceledError(undefined, config));
      if (isOffline) {
        cut();
        return;
      }
      underWay.add(cut);
      config.signal?.addEventListener('abort', cancel);
      currentApp()
        .then(app => inject(app, config))
        .then(resolve, reject)
        .finally(() => {
          underWay.delete(cut);
          config.signal?.removeEventListener('abort', cancel);
        });
    });

  const cutAll = () => underWay.forEach(cut => cut());

  function setOffline(value) {
    isOffline = value;
    if (isOffline) {
      cutAll();
    }
  }

  return {httpAdapter, setOffline, cutAll};
}
