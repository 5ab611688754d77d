import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import StatusMessage from '~/components/status/StatusMessage';
import { READER_ERRORS } from '~/letters/readerErrors';
import { ROUTES } from '~/navigation/routes';
import { keptLetterCollection } from '~/store/reducers/collections';

const ERRORS_BY_CODE = {
    revoked: { ...READER_ERRORS.revoked, icon: 'email-remove-outline' },
    'not-found': { ...READER_ERRORS['not-found'], icon: 'email-search-outline' },
    expired: { ...READER_ERRORS.expired, icon: 'timer-sand-complete' },
    'incomplete-link': { ...READER_ERRORS['incomplete-link'], icon: 'link-variant-off' },
    'decryption-failed': { ...READER_ERRORS['decryption-failed'], icon: 'lock-alert-outline' },
    'unsupported-version': { ...READER_ERRORS['unsupported-version'], icon: 'update' },
    'text-too-complex': { ...READER_ERRORS['text-too-complex'], icon: 'text-box-remove-outline' },
    offline: { ...READER_ERRORS.offline, icon: 'wifi-off' },
    'not-configured': {
        icon: 'cloud-off-outline',
        heading: 'Letter delivery is not set up',
        message: 'This copy of Deckle can’t fetch letters. Open the link in your browser instead.',
    },
};
const SERVER_ERROR = { ...READER_ERRORS['server-error'], icon: 'cloud-alert-outline' };

/** Says why the letter `letterId` cannot be shown. It offers Retry where that can help, and the kept copy if there is one. */
export default function ReaderError({ error, letterId, onRetry }) {
    const navigation = useNavigation();
    const isKept = useSelector(state => Boolean(keptLetterCollection.selectById(state, letterId)));
    const { icon, heading, message, isRetryable } = ERRORS_BY_CODE[error.code] ?? SERVER_ERROR;

    return (
        <StatusMessage icon={icon} title={heading} body={message}>
            {isRetryable && <AppButton label="Retry" onPress={onRetry} />}
            {isKept && (
                <AppButton
                    mode={isRetryable ? 'text' : 'contained'}
                    label="Read your kept copy"
                    onPress={() => navigation.replace(ROUTES.keptLetter, { letterId })}
                />
            )}
        </StatusMessage>
    );
}
