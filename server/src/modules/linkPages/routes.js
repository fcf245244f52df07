export function registerLinkPageRoutes() {}
