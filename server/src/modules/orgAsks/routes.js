export function registerOrgAskRoutes() {}
