export function registerPlaceRoutes() {}
