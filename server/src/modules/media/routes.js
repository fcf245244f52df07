import multipart from '@fastify/multipart';
import { MAX_UPLOAD_BYTES } from '@stoopside/domain/limits';
import * as z from 'zod';
import { requireFound } from '../../errors.js';
import { receiveUpload } from './receiveUpload.js';
import { storePhoto } from './service.js';

const FILE_NAME_PATTERN = /^[0-9a-f-]{36}\.(jpg|thumb\.webp)$/;
// A shared cache would keep serving a photo after its quarantine or deletion.
const CACHE_CONTROL = 'private, max-age=3600';

// A plugin of its own, so that the multipart hooks do not run for other routes.
async function registerUploadRoute(app, { context }) {
  app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5 } });

  app.post('/media', {
    // A pending member can set a profile photo.
    config: { access: 'pending' },
    schema: {
      summary: 'Upload a JPEG, PNG or WebP photo in the multipart field `file`',
      response: { 201: z.object({ url: z.string() }) },
    },
    async handler(request, reply) {
      reply.code(201);
      return receiveUpload(request, (path) => storePhoto(context, request.viewer, path));
    },
  });
}

export function registerMediaRoutes(app, context) {
  app.register(registerUploadRoute, { context });

  app.get('/media/:fileName', {
    config: { access: 'public' },
    schema: {
      summary: 'Download a photo, or its thumbnail with `.thumb.webp` in place of `.jpg`',
      params: z.object({ fileName: z.string().regex(FILE_NAME_PATTERN) }),
    },
    async handler({ params: { fileName } }, reply) {
      const stream = requireFound(await context.mediaStore.openFile(fileName));
      return reply
        .type(fileName.endsWith('.jpg') ? 'image/jpeg' : 'image/webp')
        .header('cache-control', CACHE_CONTROL)
        .send(stream);
    },
  });
}
