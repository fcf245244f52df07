export function registerBlockRoutes() {}
