export function registerUnreadEmailRoutes() {}
