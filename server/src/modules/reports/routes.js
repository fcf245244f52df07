export function registerReportRoutes() {}
