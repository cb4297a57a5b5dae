/**
 * Logs name a request by its route, and an error by its message and stack. Headers,
 * query strings, bodies and a database's error details may hold secrets.
 */
export const loggerAt = level => ({
  level,
  serializers: {
    req: ({method, routeOptions, ip}) => ({
      method,
      route: routeOptions?.url,
      ip,
    }),
    err: ({name, code, message, stack}) => ({type: name, code, message, stack}),
  },
});
