import {isIPv6} from 'node:net';
import {networkInterfaces} from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

const ownAddresses = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({family}) => family === 'IPv4')
    .map(({address}) => address);

/** What to type into a browser to reach a server that listens on `host`. */
export function addressesOf(host, port) {
  const hosts = EVERY_INTERFACE.includes(host) ? ownAddresses() : [host];
  return hosts.map(
    name => `http://${isIPv6(name) ? `[${name}]` : name}:${port}`,
  );
}
