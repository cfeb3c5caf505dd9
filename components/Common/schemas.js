import {z} from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 72;

/** Returns the schema of trimmed text that must not be empty. The limits repeat the API contract's. */
export function createTextSchema(emptyMessage, maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Returns the schema of typed digits, whose output is an integer from `min` to `max`. */
export function createIntegerSchema(min, max, message = `Enter a number from ${min} to ${max}`) {
  return z
    .string()
    .trim()
    .refine(text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, message)
    .transform(Number);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address like name@example.com');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);
