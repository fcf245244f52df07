import { areaSchema } from '@stoopside/domain/schemas/areas';
import { watchFindArea } from './rooms.js';

export const findSocketEvents = [
  {
    name: 'find:watch',
    access: 'pending',
    schema: areaSchema,
    handle: (context, viewer, area, socket) => watchFindArea(socket, viewer, area),
  },
];
