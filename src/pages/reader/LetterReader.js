import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import LetterPages from '~/components/letters/LetterPages';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import { logError } from '~/global/logger';
import { fetchReceivedLetter, recordReceivedLetterOpen } from '~/store/actions/reader';

import ReaderError from './ReaderError';
import SealedLetter from './SealedLetter';

function ReceivedLetter({ link, onRetry }) {
    const dispatch = useDispatch();
    const [letter, setLetter] = useState(null);
    const [fetchError, setFetchError] = useState(null);
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
        dispatch(fetchReceivedLetter(link)).then(setLetter, error => {
            logError('fetchReceivedLetter', error);
            setFetchError(error);
        });
    }, [dispatch, link]);

    if (fetchError) {
        return <ReaderError error={fetchError} onRetry={onRetry} />;
    }
    if (!letter) {
        return <LoadingIndicator label="Fetching your letter" />;
    }
    if (!isOpen) {
        return (
            <SealedLetter
                letter={letter}
                onOpenStart={() => dispatch(recordReceivedLetterOpen(link, letter))}
                onOpenEnd={() => setIsOpen(true)}
            />
        );
    }
    return (
        <Animated.View entering={FadeInDown} style={styles.fill}>
            <LetterPages letter={letter} />
        </Animated.View>
    );
}

/** Fetches, decrypts and shows the letter whose link is in the text `route.params.link`. */
export default function LetterReader({ route }) {
    const { link, receivedAt } = route.params;
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const [retryCount, setRetryCount] = useState(0);

    return (
        <View style={[styles.fill, { backgroundColor: colors.canvas, paddingBottom: insets.bottom }]}>
            {/* A new key starts over, so that a late response for an earlier link is never shown. */}
            <ReceivedLetter
                key={`${link} ${receivedAt} ${retryCount}`}
                link={link}
                onRetry={() => setRetryCount(retryCount + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
