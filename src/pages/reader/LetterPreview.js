import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import BottomBar from '~/components/layout/BottomBar';
import LockedMessage from '~/components/lock/LockedMessage';
import { getSendOptions } from '~/letters/sendOptions';
import { selectIsLetterLocked, selectLetterById } from '~/store/reducers/letters';

import OpenedPages from './OpenedPages';
import ReaderScreen from './ReaderScreen';
import ScheduledLetter from './ScheduledLetter';
import SealedLetter from './SealedLetter';
import { useLetterLoader } from './useLetterLoader';

function PreviewStep({ note, action, children }) {
    return (
        <>
            {children}
            <BottomBar>
                <Text variant="bodyMedium" style={styles.note}>
                    {note}
                </Text>
                {action && <AppButton mode="tonal" {...action} />}
            </BottomBar>
        </>
    );
}

// Simulates the server's response, by the phone's clock.
async function loadPreviewData({ opensAt, ...letter }, isWaitSkipped) {
    const isScheduled = !isWaitSkipped && Date.parse(opensAt) > Date.now();
    return isScheduled ? { ...letter, opensAt, serverTime: new Date().toISOString() } : letter;
}

function PreviewSteps({ draft }) {
    const { t } = useLingui();
    const [isWaitSkipped, setIsWaitSkipped] = useState(false);
    const [isOpen, setIsOpen] = useState(false);
    const loadLetter = useCallback(() => loadPreviewData(draft, isWaitSkipped), [draft, isWaitSkipped]);
    const { letter, schedule, remainingMs } = useLetterLoader(loadLetter);
    const { canKeep, hasPassword } = getSendOptions(draft);

    if (schedule) {
        return (
            <PreviewStep
                note={t`Until then, they see only this.`}
                action={{ label: t`Skip the wait`, onPress: () => setIsWaitSkipped(true) }}
            >
                <ScheduledLetter schedule={schedule} remainingMs={remainingMs} />
            </PreviewStep>
        );
    }
    if (!letter) {
        return null;
    }
    if (!isOpen) {
        return (
            <PreviewStep
                note={
                    hasPassword
                        ? t`They will need your password. Here, just tap Unlock.`
                        : t`This is how your letter arrives.`
                }
            >
                <SealedLetter
                    letter={letter}
                    unlockLetter={hasPassword ? async () => letter : null}
                    onOpenEnd={() => setIsOpen(true)}
                />
            </PreviewStep>
        );
    }
    return (
        <PreviewStep
            note={canKeep ? t`They can keep it, print it and write back.` : t`They can write back, but not keep a copy.`}
        >
            <OpenedPages letter={letter} />
        </PreviewStep>
    );
}

/** Shows the user's own letter `route.params.letterId` as its recipient will get it. It makes no request. */
export default function LetterPreview({ route }) {
    const { letterId } = route.params;
    const draft = useSelector(state => selectLetterById(state, letterId));
    const isLocked = useSelector(state => selectIsLetterLocked(state, letterId));

    return (
        <ReaderScreen>
            {isLocked && <LockedMessage />}
            {draft && <PreviewSteps draft={draft} />}
        </ReaderScreen>
    );
}

const styles = StyleSheet.create({
    note: { textAlign: 'center' },
});
