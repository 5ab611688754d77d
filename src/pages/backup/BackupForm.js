import { Keyboard } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import PasswordField from '~/components/forms/PasswordField';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import Notice from '~/components/status/Notice';
import { createLetterBackup, shareLetterBackup } from '~/store/actions/letterBackup';

import { BACKUP_ERROR_MESSAGES } from './backupErrors';
import { NEW_PASSPHRASE_SCHEMA } from './passphraseSchema';

/** Asks for a passphrase twice, shares the backup file, and calls `onCreated` with the result of createLetterBackup. */
export default function BackupForm({ onCreated }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { createSignal, abortTask } = useAbortableTask();
    const { control, handleSubmit, setFocus } = useForm({
        defaultValues: { passphrase: '', confirmation: '' },
        resolver: standardSchemaResolver(NEW_PASSPHRASE_SCHEMA),
    });

    async function createBackup({ passphrase }) {
        Keyboard.dismiss();
        const backup = await dispatch(createLetterBackup({ passphrase, signal: createSignal() }));
        await dispatch(shareLetterBackup(backup.fileName));
        onCreated(backup);
    }

    const [submitForm, isRunning] = useAsyncAction(
        'createBackup',
        () => handleSubmit(createBackup)(),
        BACKUP_ERROR_MESSAGES,
    );

    return (
        <>
            <PasswordField
                isNewPassword
                control={control}
                name="passphrase"
                label={t`New passphrase`}
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('confirmation')}
            />
            <PasswordField
                isNewPassword
                control={control}
                name="confirmation"
                label={t`Repeat passphrase`}
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <Notice
                icon="key-outline"
                message={t`Keep the passphrase somewhere safe. Without it nobody can open the backup, and it can’t be reset.`}
            />
            <AppButton icon="tray-arrow-up" label={t`Create backup`} isBusy={isRunning} onPress={submitForm} />
            {isRunning && <AppButton mode="text" label={t`Cancel`} onPress={abortTask} />}
        </>
    );
}
