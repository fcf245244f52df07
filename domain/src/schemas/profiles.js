import * as z from 'zod';
import { INTERESTS } from '../interests.js';
import {
  MAX_ALERT_RADIUS_M,
  MAX_BROWSE_RADIUS_M,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LOCATION_LABEL_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_ALERT_RADIUS_M,
  MIN_BROWSE_RADIUS_M,
  MIN_USERNAME_LENGTH,
} from '../limits.js';
import { resolveLocale } from '../locales.js';
import { NOTIFICATION_CATEGORIES } from '../notificationTypes.js';
import { withMessage } from '../validationMessages.js';
import { createTextSchema, latSchema, lngSchema, photoUrlSchema } from './common.js';

const removeDuplicates = (values) => [...new Set(values)];

export const usernameSchema = createTextSchema({
  min: MIN_USERNAME_LENGTH,
  max: MAX_USERNAME_LENGTH,
})
  .toLowerCase()
  .refine((username) => /^[a-z0-9_]*$/.test(username), withMessage('username'));

const profileFieldsSchema = z.object({
  username: usernameSchema,
  displayName: createTextSchema({ max: MAX_DISPLAY_NAME_LENGTH }),
  avatarUrl: photoUrlSchema.nullable(),
  homeLat: latSchema,
  homeLng: lngSchema,
  homeLabel: createTextSchema({ max: MAX_LOCATION_LABEL_LENGTH }),
  interests: z.array(z.enum(INTERESTS)).overwrite(removeDuplicates),
  acceptsRules: z.boolean().refine(Boolean, withMessage('acceptRules')),
  stoopAlerts: z.boolean(),
  alertRadiusM: z.int().min(MIN_ALERT_RADIUS_M).max(MAX_ALERT_RADIUS_M),
  browseRadiusM: z.int().min(MIN_BROWSE_RADIUS_M).max(MAX_BROWSE_RADIUS_M),
  locale: z.string().overwrite(resolveLocale),
  isDiscoverable: z.boolean(),
  emailFallback: z.boolean(),
  mutedCategories: z.array(z.enum(NOTIFICATION_CATEGORIES)).overwrite(removeDuplicates),
});

export const updateProfileSchema = profileFieldsSchema
  .partial()
  .refine(({ homeLat, homeLng }) => (homeLat === undefined) === (homeLng === undefined), {
    ...withMessage('coordinates'),
    path: ['homeLat'],
  });

const homeSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  label: profileFieldsSchema.shape.homeLabel,
});

const profileFormSchema = profileFieldsSchema
  .pick({ username: true, displayName: true, interests: true })
  .extend({ home: homeSchema.nullable().refine(Boolean, withMessage('coordinates')) });

// The forms edit the home corner as one field, and PATCH /me takes it as three.
function flattenHome({ home, ...fields }) {
  return { ...fields, homeLat: home.lat, homeLng: home.lng, homeLabel: home.label };
}

export const onboardingFormSchema = profileFormSchema
  .extend({ acceptsRules: profileFieldsSchema.shape.acceptsRules })
  .transform(flattenHome);

/** `avatar` has `fileName` for a photo on the phone and `url` once it is on the server. */
export const editProfileFormSchema = profileFormSchema
  .extend({ avatar: z.object({ fileName: z.string(), url: photoUrlSchema }).partial().nullable() })
  .transform(flattenHome);

/** Accepts ZIP+4 and spaces, and yields the five digits. */
export const postalCodeLookupSchema = z.object({
  postalCode: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .refine((text) => /^\d{5}(-?\d{4})?$/.test(text), withMessage('postalCode'))
    .overwrite((text) => text.slice(0, 5)),
});
