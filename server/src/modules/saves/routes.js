export function registerSaveRoutes() {}
