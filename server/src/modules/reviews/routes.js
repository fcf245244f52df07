export function registerReviewRoutes() {}
