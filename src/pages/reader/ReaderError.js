import AppButton from '~/components/controls/AppButton';
import StatusMessage from '~/components/status/StatusMessage';
import { READER_ERRORS } from '~/letters/readerErrors';

const OFFLINE_ERROR = { ...READER_ERRORS.offline, icon: 'wifi-off' };

const ERRORS_BY_CODE = {
    revoked: { ...READER_ERRORS.revoked, icon: 'email-remove-outline' },
    'not-found': { ...READER_ERRORS['not-found'], icon: 'email-search-outline' },
    // Expiry is the only reason for which the rules deny a read.
    'permission-denied': { ...READER_ERRORS.expired, icon: 'timer-sand-complete' },
    'incomplete-link': { ...READER_ERRORS['incomplete-link'], icon: 'link-variant-off' },
    'decryption-failed': { ...READER_ERRORS['decryption-failed'], icon: 'lock-alert-outline' },
    offline: OFFLINE_ERROR,
    timeout: OFFLINE_ERROR,
    'not-configured': {
        icon: 'cloud-off-outline',
        heading: 'Letter delivery is not set up',
        message: 'This copy of Deckle can’t fetch letters. Open the link in your browser instead.',
    },
};
const UNEXPECTED_ERROR = {
    icon: 'alert-circle-outline',
    heading: 'The letter didn’t load',
    message: 'Something went wrong on our side. Please try again.',
    isRetryable: true,
};

/** Says why a letter cannot be shown, and offers Retry where it can help. */
export default function ReaderError({ error, onRetry }) {
    const { icon, heading, message, isRetryable } = ERRORS_BY_CODE[error.code] ?? UNEXPECTED_ERROR;

    return (
        <StatusMessage icon={icon} title={heading} body={message}>
            {isRetryable && <AppButton label="Retry" onPress={onRetry} />}
        </StatusMessage>
    );
}
