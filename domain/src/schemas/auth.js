import * as z from 'zod';
import { withMessage } from '../validationMessages.js';

const MAX_EMAIL_LENGTH = 254;

const isEmailAddress = (text) => text.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(text);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isEmailAddress, withMessage('email'));

const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), withMessage('signInCode'));

export const sendCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({ email: emailSchema, code: signInCodeSchema });
