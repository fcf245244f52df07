export function registerSavedSearchRoutes() {}
