import { NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { registerDeletionPageRoutes } from './deletionPageRoutes.js';
import { deleteAccount } from './deletionService.js';
import { exportAccount } from './exportService.js';
import { accountExportSchema } from './schemas.js';

export function registerAccountRoutes(app, context) {
  app.delete('/me', {
    config: { access: 'suspended' },
    schema: { summary: 'Delete your account, content and photos', response: NO_CONTENT_RESPONSE },
    async handler({ viewer }, reply) {
      await deleteAccount(context, viewer.id);
      return reply.code(204).send();
    },
  });

  app.get('/me/export', {
    config: { access: 'suspended' },
    schema: { summary: 'Export your data', response: { 200: accountExportSchema } },
    async handler({ viewer }, reply) {
      return reply.type('application/json').send(await exportAccount(context, viewer));
    },
  });

  app.register(registerDeletionPageRoutes, { context });
}
