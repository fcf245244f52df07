import sql from 'sql-template-tag';
import * as z from 'zod';
import { ApiError } from '../../errors.js';

const clientConfigSchema = z.object({
  publicUrl: z.string(),
  contactEmail: z.string(),
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
});

async function checkHealth({ db }) {
  try {
    await db.execute(sql`SELECT 1`);
  } catch {
    throw new ApiError(503, 'database_unavailable');
  }
  return { status: 'ok' };
}

export function registerSystemRoutes(app, context) {
  app.get('/health', {
    config: { access: 'public' },
    schema: {
      summary: 'Report whether the server can reach its database',
      response: { 200: z.object({ status: z.string() }) },
    },
    handler: () => checkHealth(context),
  });

  app.get('/config', {
    config: { access: 'public' },
    schema: {
      summary: "Get the operator's settings that the app needs",
      response: { 200: clientConfigSchema },
    },
    handler: () => clientConfigSchema.parse(context.config),
  });
}
