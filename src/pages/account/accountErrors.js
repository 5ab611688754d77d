import { msg } from '@lingui/core/macro';

import { INVALID_EMAIL_MESSAGE } from './signInModes';

/** Failures that the user corrects in a field of the sign-in form, by error code. */
export const FIELD_ERRORS = {
    'email-in-use': { fieldName: 'email', message: msg`This address already has an account. Sign in to it instead.` },
    'invalid-email': { fieldName: 'email', message: INVALID_EMAIL_MESSAGE },
    'weak-password': { fieldName: 'password', message: msg`Choose a stronger password.` },
    'wrong-credentials': { fieldName: 'password', message: msg`That email and password don’t match.` },
};

/** Messages for the failures of an account request that are not field errors, by error code. */
export const ACCOUNT_ERROR_MESSAGES = {
    'account-deleted': msg`This account has been deleted, so you’ve been signed out.`,
    'account-disabled': msg`This account has been disabled.`,
    'email-in-use': msg`This address already has an account. Sign in the way you did before.`,
    'not-configured': msg`Accounts and letter delivery are not set up in this version of Deckle.`,
    'provider-failed': msg`That sign-in didn’t finish. Please try again.`,
    'secure-store-unavailable': msg`Deckle can’t read your sign-in on this phone. Sign out in Settings, then sign in again.`,
    'service-unavailable': msg`Deckle’s server isn’t answering. Please try again later.`,
    'session-expired': msg`Your sign-in has expired. Please sign in again.`,
    'too-many-attempts': msg`Too many attempts. Wait a few minutes and try again.`,
};
