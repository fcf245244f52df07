export function registerDeckRoutes() {}
