import { z } from 'zod';

import { countCodePoints } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';

const email = z
    .string()
    .trim()
    .min(1, 'Enter your email address.')
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, INVALID_EMAIL_MESSAGE);

const password = z.string().min(1, 'Enter your password.');

const newPassword = z
    .string()
    .refine(
        (text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    )
    .refine(
        (text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH,
        `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    );

const code = z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const SIGN_IN_SCHEMA = z.object({ email, password });
export const SIGN_UP_SCHEMA = z.object({ email, password: newPassword });
export const FORGOT_PASSWORD_SCHEMA = z.object({ email });
export const RESET_PASSWORD_SCHEMA = z.object({ code, password: newPassword });
export const CHANGE_PASSWORD_SCHEMA = z.object({ currentPassword: password, newPassword });
export const DELETE_ACCOUNT_SCHEMA = z.object({ password });
