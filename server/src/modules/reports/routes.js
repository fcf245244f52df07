import { createReportSchema } from '@stoopside/domain/schemas/safety';
import { reportSchema } from './schemas.js';
import { createReport } from './service.js';

export function registerReportRoutes(app, context) {
  app.post('/reports', {
    config: { access: 'pending' },
    schema: {
      summary: 'Report a listing, find, message, event, organization or member',
      body: createReportSchema,
      response: { 201: reportSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createReport(context, viewer, body);
    },
  });
}
