import { useCallback, useEffect, useState } from 'react';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import ScreenHeader from '~/components/layout/ScreenHeader';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { decryptProtectedLetter, isPasswordProtected } from '~/letters/cipher';
import { parseLetterLink } from '~/letters/link';
import { fetchReceivedLetter, recordReceivedLetterOpen } from '~/store/actions/reader';
import { loadReceivedLetters } from '~/store/actions/receivedLetters';

import ReaderError from './ReaderError';
import ReaderScreen from './ReaderScreen';
import ReceivedLetter from './ReceivedLetter';
import ScheduledLetter from './ScheduledLetter';
import SealedLetter from './SealedLetter';
import { useLetterLoader } from './useLetterLoader';

function LinkedLetter({ link, onRetry }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { crypto } = useServices();
    const loadLetter = useCallback(() => dispatch(fetchReceivedLetter(link)), [dispatch, link]);
    const { letter, schedule, remainingMs, error: loadError } = useLetterLoader(loadLetter);
    const [unlockError, setUnlockError] = useState(null);
    const [content, setContent] = useState(null);
    const letterId = parseLetterLink(link)?.id;
    const recordOpen = () => dispatch(recordReceivedLetterOpen(link)).catch(error => logError('recordLetterOpen', error));

    if (loadError || unlockError) {
        return <ReaderError error={loadError ?? unlockError} letterId={letterId} onRetry={onRetry} />;
    }
    if (schedule) {
        return <ScheduledLetter schedule={schedule} remainingMs={remainingMs} link={link} />;
    }
    if (!letter) {
        return <LoadingIndicator label={t`Fetching your letter`} />;
    }
    const hasPassword = isPasswordProtected(letter);
    if (!content) {
        return (
            <SealedLetter
                letter={letter}
                unlockLetter={hasPassword ? password => decryptProtectedLetter(crypto, letter, password) : null}
                onUnlockError={setUnlockError}
                onOpenStart={recordOpen}
                onOpenEnd={setContent}
            />
        );
    }
    return <ReceivedLetter letterId={letterId} letter={content} hasPassword={hasPassword} />;
}

/** Fetches, decrypts and shows the letter whose link is in the text `route.params.link`. It always asks the server. */
export default function LetterReader({ route }) {
    const { t } = useLingui();
    const { link, receivedAt } = route.params;
    const dispatch = useDispatch();
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        dispatch(loadReceivedLetters()).catch(error => logError('loadReceivedLetters', error));
    }, [dispatch]);

    // A new key remounts it, so that neither the header nor a late response of an earlier link is shown.
    return (
        <ReaderScreen key={`${link} ${receivedAt} ${retryCount}`}>
            <ScreenHeader title={t`Letter`} />
            <LinkedLetter link={link} onRetry={() => setRetryCount(retryCount + 1)} />
        </ReaderScreen>
    );
}
