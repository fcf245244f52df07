import { registerAssetRoutes } from './assets.js';
import { registerAssociationRoutes } from './associationRoutes.js';
import { registerLinkRoutes } from './linkRoutes.js';
import { registerPolicyRoutes } from './policyRoutes.js';

export function registerLinkPageRoutes(app, context) {
  registerAssetRoutes(app);
  registerAssociationRoutes(app, context);
  registerLinkRoutes(app, context);
  registerPolicyRoutes(app, context);
}
