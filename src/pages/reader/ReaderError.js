import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import StatusMessage from '~/components/status/StatusMessage';
import { ROUTES } from '~/navigation/routes';
import { keptLetterCollection } from '~/store/reducers/collections';

const UNAVAILABLE_HEADING = msg`Letter no longer available`;
const ERRORS_BY_CODE = {
    revoked: { heading: UNAVAILABLE_HEADING, message: msg`The sender took it back.`, icon: 'email-remove-outline' },
    // The TTL policy removes an expired document, so a missing one has three possible causes.
    'not-found': {
        heading: UNAVAILABLE_HEADING,
        message: msg`It was deleted or has expired, or the link is wrong.`,
        icon: 'email-search-outline',
    },
    expired: {
        heading: UNAVAILABLE_HEADING,
        message: msg`It has expired. You could ask the sender to send it again.`,
        icon: 'timer-sand-complete',
    },
    'incomplete-link': {
        heading: msg`This link is incomplete`,
        message: msg`Part of it was cut off on the way. Ask the sender for the whole link.`,
        icon: 'link-variant-off',
    },
    'decryption-failed': {
        heading: msg`This letter can’t be decrypted`,
        message: msg`The link’s key doesn’t match this letter. Ask the sender to share the link again.`,
        icon: 'lock-alert-outline',
    },
    'unsupported-version': {
        heading: msg`This letter needs a newer Deckle`,
        message: msg`Update the Deckle app, then open the link again.`,
        icon: 'update',
    },
    'text-too-complex': {
        heading: msg`This letter can’t be shown`,
        message: msg`It has too many stacked accents or changes of writing direction.`,
        icon: 'text-box-remove-outline',
    },
    offline: {
        heading: msg`No connection`,
        message: msg`Check your connection, then try again.`,
        isRetryable: true,
        icon: 'wifi-off',
    },
    'not-configured': {
        icon: 'cloud-off-outline',
        heading: msg`Letter delivery is not set up`,
        message: msg`This copy of Deckle can’t fetch letters. Open the link in your browser instead.`,
    },
};
const SERVER_ERROR = {
    heading: msg`Deckle isn’t answering`,
    message: msg`Wait a moment, then try again.`,
    isRetryable: true,
    icon: 'cloud-alert-outline',
};

/** Shows the load error of the letter `letterId`. It has Retry for a transient error, and links to any kept copy. */
export default function ReaderError({ error, letterId, onRetry }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const isKept = useSelector(state => Boolean(keptLetterCollection.selectById(state, letterId)));
    const { icon, heading, message, isRetryable } = ERRORS_BY_CODE[error.code] ?? SERVER_ERROR;

    return (
        <StatusMessage icon={icon} title={t(heading)} body={t(message)}>
            {isRetryable && <AppButton label={t`Retry`} onPress={onRetry} />}
            {isKept && (
                <AppButton
                    mode={isRetryable ? 'text' : 'contained'}
                    label={t`Read your kept copy`}
                    onPress={() => navigation.replace(ROUTES.keptLetter, { letterId })}
                />
            )}
        </StatusMessage>
    );
}
