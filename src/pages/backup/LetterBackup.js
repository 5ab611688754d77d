import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Divider, Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ScrollScreen from '~/components/layout/ScrollScreen';
import RecordLoader from '~/components/status/RecordLoader';
import { SPACING } from '~/global/theme';
import { pickLetterBackup } from '~/store/actions/letterBackup';
import { keptLetterCollection, letterCollection } from '~/store/reducers/collections';
import { selectLetters } from '~/store/reducers/letters';
import { selectIsPrivateLocked } from '~/store/reducers/privateLock';

import { BACKUP_ERROR_MESSAGES } from './backupErrors';
import BackupForm from './BackupForm';
import FinishedBackup from './FinishedBackup';
import RestoreDialog from './RestoreDialog';
import RestoreResult from './RestoreResult';

function describeBackup(letterCount, isPrivateLocked) {
    if (isPrivateLocked) {
        return msg`Save your letters and any links as one encrypted file. It holds your private letters too, so you’ll be asked to unlock them.`;
    }
    return letterCount > 0
        ? msg({
              message: plural(letterCount, {
                  one: 'Save your # letter and any links as one encrypted file, and keep it wherever you like.',
                  other: 'Save your # letters and any links as one encrypted file, and keep it wherever you like.',
              }),
          })
        : msg`There are no letters on this phone yet. Once you have written one, you can back it up here.`;
}

function Section({ title, description, children }) {
    const { colors } = useTheme();

    return (
        <View style={styles.section}>
            <Text variant="titleLarge" role="heading">
                {title}
            </Text>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {description}
            </Text>
            {children}
        </View>
    );
}

/** Writes the letters to one passphrase-encrypted file, and restores them from one. */
export default function LetterBackup() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const letterCount = useSelector(state => selectLetters(state).length + keptLetterCollection.selectAll(state).length);
    const isPrivateLocked = useSelector(selectIsPrivateLocked);
    const [backup, setBackup] = useState(null);
    const [pickedFile, setPickedFile] = useState(null);
    const [restoreResult, setRestoreResult] = useState(null);
    const [pickFile, isPicking] = useAsyncAction(
        'pickBackup',
        async () => setPickedFile(await dispatch(pickLetterBackup())),
        BACKUP_ERROR_MESSAGES,
    );

    function showRestoreResult(result) {
        setPickedFile(null);
        setRestoreResult(result);
    }

    return (
        <RecordLoader collection={letterCollection}>
            <RecordLoader collection={keptLetterCollection}>
                <ScrollScreen>
                    <Section title={t`Back up`} description={t(describeBackup(letterCount, isPrivateLocked))}>
                        {backup && <FinishedBackup backup={backup} onDismiss={() => setBackup(null)} />}
                        {!backup && (letterCount > 0 || isPrivateLocked) && <BackupForm onCreated={setBackup} />}
                    </Section>
                    <Divider />
                    <Section
                        title={t`Restore`}
                        description={t`Add the letters from a backup to this phone. Where a letter differs you keep both versions, and revoked links stay revoked.`}
                    >
                        <AppButton
                            mode="tonal"
                            icon="tray-arrow-down"
                            label={t`Choose a backup file`}
                            isBusy={isPicking}
                            onPress={pickFile}
                        />
                    </Section>
                </ScrollScreen>
            </RecordLoader>
            {pickedFile && (
                <RestoreDialog file={pickedFile} onRestored={showRestoreResult} onDismiss={() => setPickedFile(null)} />
            )}
            {restoreResult && <RestoreResult result={restoreResult} onDismiss={() => setRestoreResult(null)} />}
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
