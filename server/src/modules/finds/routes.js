export function registerFindRoutes() {}
