export function registerNotificationRoutes() {}
