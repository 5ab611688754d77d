/** The sentences of the reader's script. The app shares READER_ERRORS and the address label; letter.html has the static text. */
export const MESSAGES = {
    locale: 'en-GB',
    heading: 'A letter for you',
    openEnvelope: 'Open the letter',
    clickHint: 'Click the envelope to open it',
    tapHint: 'Tap the envelope to open it',
    insecureContext: {
        heading: 'This page is not secure',
        message:
            'Your browser only unlocks letters on an address that starts with https. Open the link in the Deckle app instead.',
    },
    retry: 'Retry',

    passwordLabel: 'Enter the password to open it',
    formatPasswordHint: hint => `Hint: ${hint}`,
    showPassword: 'Show',
    hidePassword: 'Hide',
    unlock: 'Unlock',
    unlocking: 'Unlocking…',
    wrongPassword: 'That is not the password. Try again.',

    pages: 'Pages',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    formatPageStatus: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    smallerText: 'Smaller text',
    largerText: 'Larger text',
    print: 'Print or save',
    openInApp: 'Open in Deckle',
    appHint: 'With the app, you can write back.',
};

/** The sentences of a letter before its opening time. Only that page bundles them. */
export const SCHEDULED_MESSAGES = {
    formatOpeningTime: dateTime => `It opens on\n${dateTime}`,
    reconnecting: 'Deckle can’t be reached. Trying again…',
    addToCalendar: 'Add to Calendar',
    eventTitle: 'Open your letter',
};

/** The sentences of the account deletion page's script. */
export const DELETION_MESSAGES = {
    deleteAccount: 'Delete my account',
    deleting: 'Deleting…',
    resetLinkSent: 'If that address has an account, the link is on its way. Set a password, then come back here.',
    wrongCredentials: 'That email or password is not right.',
    tooManyAttempts: 'Too many attempts. Wait a few minutes, then try again.',
    unreachable: 'Deckle can’t be reached. Check your connection, then try again.',
    unconfirmed:
        'We couldn’t confirm the deletion. Try again: if your password is no longer accepted, the account is deleted.',
};
