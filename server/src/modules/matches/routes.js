export function registerMatchRoutes() {}
