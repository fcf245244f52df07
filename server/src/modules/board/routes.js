export function registerBoardRoutes() {}
