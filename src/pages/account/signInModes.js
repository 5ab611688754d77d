import { msg } from '@lingui/core/macro';
import * as v from 'valibot';

export const MIN_PASSWORD_LENGTH = 8;
export const INVALID_EMAIL_MESSAGE = msg`Enter an email address, like name@example.com.`;

const emailSchema = v.pipe(v.string(), v.trim(), v.rfcEmail(INVALID_EMAIL_MESSAGE));
// The RFC allows a domain without a dot, as in name@gmail. An account that already has such an address still signs in.
const newEmailSchema = v.pipe(emailSchema, v.regex(/\.[a-z][a-z\d-]+$/i, INVALID_EMAIL_MESSAGE));
const newPasswordSchema = v.pipe(
    v.string(),
    v.minLength(MIN_PASSWORD_LENGTH, msg`Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    v.check(
        password => password.trim().length >= MIN_PASSWORD_LENGTH,
        msg`Use at least ${MIN_PASSWORD_LENGTH} characters. Spaces at either end don’t count.`,
    ),
);
export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty(msg`Enter your password.`));

export const SIGN_IN_MODES = {
    signIn: {
        heading: msg`Sign in to Deckle`,
        body: msg`An account lets you send letters and keep PRO. Your photos stay on this phone.`,
        submitLabel: msg`Sign in`,
        progressLabel: msg`Signing in…`,
        schema: v.object({ email: emailSchema, password: currentPasswordSchema }),
    },
    signUp: {
        heading: msg`Create your account`,
        body: msg`An email address and a password are all it takes. Your photos stay on this phone.`,
        submitLabel: msg`Create account`,
        progressLabel: msg`Creating your account…`,
        schema: v.object({ email: newEmailSchema, password: newPasswordSchema }),
    },
    passwordReset: {
        heading: msg`Reset your password`,
        body: msg`We’ll email you a link to choose a new one.`,
        submitLabel: msg`Send reset link`,
        progressLabel: msg`Sending…`,
        schema: v.object({ email: emailSchema }),
    },
};
