import * as z from 'zod';
import { MAX_LOCATION_LABEL_LENGTH, MAX_PHOTO_COUNT } from '../limits.js';
import { withMessage } from '../validationMessages.js';
import {
  createTextSchema,
  idSchema,
  latSchema,
  lngSchema,
  photoUrlsSchema,
  titleSchema,
} from './common.js';

const MIN_PHOTO_COUNT = 1;
const cornerLabelSchema = createTextSchema({ max: MAX_LOCATION_LABEL_LENGTH });

export const createFindSchema = z.object({
  id: idSchema.optional(),
  title: titleSchema,
  photoUrls: photoUrlsSchema.min(MIN_PHOTO_COUNT),
  lat: latSchema,
  lng: lngSchema,
  cornerLabel: cornerLabelSchema.default(''),
  spottedAt: z.iso.datetime({ offset: true }).optional(),
});

/** The composer's values, whose photos are still files on the phone. */
export const findFormSchema = z.object({
  photos: z
    .array(z.object({ fileName: z.string() }))
    .min(MIN_PHOTO_COUNT)
    .max(MAX_PHOTO_COUNT),
  title: titleSchema,
  corner: z
    .object({ lat: latSchema, lng: lngSchema, label: cornerLabelSchema })
    .nullable()
    .refine(Boolean, withMessage('coordinates')),
  spottedAt: z.string().nullable(),
});
