/** Returns every registered API route as `{ method, url, name }`, where `name` is "GET /me". */
export function listRoutes(server) {
  return server.app.routeList.map(({ method, url }) => ({ method, url, name: `${method} ${url}` }));
}

/** Sends a request to `route` through `api`, with `parameter` as the value of each path parameter. */
export function sendRouteRequest(api, { method, url }, { parameter, query, body }) {
  const path = url.replace(/:\w+|\*/g, parameter);
  const send = api[method.toLowerCase()];
  return ['GET', 'DELETE'].includes(method) ? send(path, { query }) : send(path, body);
}
