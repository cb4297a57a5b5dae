const ADDRESS =
  /^(?:(https?):?\/+)?(\[[\da-f:]+\]|[a-z\d][\w.,-]*)(?::(\d{1,5}))?(\/[^?#]*)?(?:[?#].*)?$/i;

const LOCAL_HOSTS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1\]|f[cde])/,
  /^[a-z][\w-]*$/,
  /\.(local|lan|home\.arpa|internal)$/,
];

/**
 * The server's URL from what was typed or pasted, or undefined. With no scheme,
 * only a host on the local network gets plain HTTP, so that a password never
 * crosses the internet unencrypted by accident.
 */
export function readServerAddress(typed) {
  const match = ADDRESS.exec(typed.replace(/\s/g, ''));
  if (!match || match[3] > 65535) {
    return undefined;
  }
  const [, typedScheme, typedHost, port, path = ''] = match;
  // A number pad in a decimal-comma region offers a comma for the dot.
  const host = typedHost.toLowerCase().replace(/,/g, '.');
  const isLocal = LOCAL_HOSTS.some(pattern => pattern.test(host));
  const scheme =
    typedScheme?.toLowerCase() ??
    (isLocal && port !== '443' ? 'http' : 'https');
  return `${scheme}://${host}${port ? `:${port}` : ''}${path.replace(/\/+$/, '')}`;
}
