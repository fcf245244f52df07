import { createReviewSchema } from '@stoopside/domain/schemas/requests';
import { reviewSchema } from './schemas.js';
import { createReview } from './service.js';

export function registerReviewRoutes(app, context) {
  app.post('/reviews', {
    schema: {
      summary: 'Answer "would you exchange again?", with a thank-you for a gift',
      body: createReviewSchema,
      response: { 201: reviewSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createReview(context, viewer, body);
    },
  });
}
