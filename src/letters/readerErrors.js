const UNAVAILABLE_HEADING = 'Letter no longer available';

/** What both readers say when a letter cannot be shown, by error code. */
export const READER_ERRORS = {
    revoked: { heading: UNAVAILABLE_HEADING, message: 'The sender took it back.' },
    'not-found': { heading: UNAVAILABLE_HEADING, message: 'It was deleted, or the link is wrong.' },
    expired: { heading: UNAVAILABLE_HEADING, message: 'It has expired. You could ask the sender to send it again.' },
    'incomplete-link': {
        heading: 'This link is incomplete',
        message: 'Part of it was cut off on the way. Ask the sender for the whole link.',
    },
    'decryption-failed': {
        heading: 'This letter can’t be decrypted',
        message: 'The link’s key doesn’t match this letter. Ask the sender to share the link again.',
    },
    offline: { heading: 'No connection', message: 'Check your connection, then try again.', isRetryable: true },
};
