const UNAVAILABLE_HEADING = 'Letter no longer available';

/** What both readers say when a letter cannot be shown, by error code. */
export const READER_ERRORS = {
    revoked: { heading: UNAVAILABLE_HEADING, message: 'The sender took it back.' },
    // The TTL policy removes an expired document, so a missing one has three possible causes.
    'not-found': { heading: UNAVAILABLE_HEADING, message: 'It was deleted or has expired, or the link is wrong.' },
    expired: { heading: UNAVAILABLE_HEADING, message: 'It has expired. You could ask the sender to send it again.' },
    'incomplete-link': {
        heading: 'This link is incomplete',
        message: 'Part of it was cut off on the way. Ask the sender for the whole link.',
    },
    'decryption-failed': {
        heading: 'This letter can’t be decrypted',
        message: 'The link’s key doesn’t match this letter. Ask the sender to share the link again.',
    },
    'unsupported-version': {
        heading: 'This letter needs a newer Deckle',
        message: 'Update the Deckle app, then open the link again.',
    },
    'text-too-complex': {
        heading: 'This letter can’t be shown',
        message: 'It has too many stacked accents or changes of writing direction.',
    },
    offline: { heading: 'No connection', message: 'Check your connection, then try again.', isRetryable: true },
    'server-error': { heading: 'Deckle isn’t answering', message: 'Wait a moment, then try again.', isRetryable: true },
};
