export function registerOrganizationRoutes() {}
