import { registerAssetRoutes } from './assets.js';

export function registerLinkPageRoutes(app) {
  registerAssetRoutes(app);
}
