import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import { moderationActionSchema, reportQueueQuerySchema } from '@stoopside/domain/schemas/safety';
import { createPageSchema } from '../../http/serialization.js';
import { applyModerationAction } from './actionService.js';
import { getReport, listModerationActions, listReports } from './queueService.js';
import { auditLogEntrySchema, queuedReportSchema, reportDetailSchema } from './schemas.js';

const SUMMARY_BY_ACTION_TYPE = {
  dismiss: 'Resolve a report without changing its target',
  remove: 'Remove the reported content',
  restore: 'Restore the reported content',
  suspend: 'Suspend the reported member',
  unsuspend: "Restore the reported member's account",
};

export function registerModerationRoutes(app, context) {
  app.get('/moderation/reports', {
    config: { access: 'moderator' },
    schema: {
      summary: 'List open or resolved reports',
      querystring: reportQueueQuerySchema,
      response: { 200: createPageSchema(queuedReportSchema) },
    },
    handler: ({ viewer, query }) => listReports(context, viewer, query),
  });

  app.get('/moderation/reports/:id', {
    config: { access: 'moderator' },
    schema: {
      summary: "Get a report with its history and its author's vouch chain",
      params: idParamsSchema,
      response: { 200: reportDetailSchema },
    },
    handler: ({ viewer, params }) => getReport(context, viewer, params.id),
  });

  for (const [type, summary] of Object.entries(SUMMARY_BY_ACTION_TYPE)) {
    app.post(`/moderation/reports/:id/${type}`, {
      config: { access: 'moderator' },
      schema: {
        summary,
        params: idParamsSchema,
        body: moderationActionSchema,
        response: { 200: reportDetailSchema },
      },
      handler: ({ viewer, params, body }) =>
        applyModerationAction(context, viewer, { reportId: params.id, type, note: body.note }),
    });
  }

  app.get('/moderation/actions', {
    config: { access: 'moderator' },
    schema: {
      summary: 'List the audit log, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(auditLogEntrySchema) },
    },
    handler: ({ viewer, query }) => listModerationActions(context, viewer, query),
  });
}
