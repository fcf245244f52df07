export function registerPickupRoutes() {}
