export function registerNeighborRoutes() {}
