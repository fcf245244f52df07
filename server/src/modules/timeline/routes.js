export function registerTimelineRoutes() {}
