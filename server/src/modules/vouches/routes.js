export function registerVouchRoutes() {}
