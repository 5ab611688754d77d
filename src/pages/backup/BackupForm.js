import { Keyboard } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import * as v from 'valibot';

import AppButton from '~/components/controls/AppButton';
import PasswordField from '~/components/forms/PasswordField';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import Notice from '~/components/status/Notice';
import { shareLetterBackup } from '~/store/actions/letterBackup';

import { BACKUP_ERROR_MESSAGES } from './backupErrors';

const MIN_PASSPHRASE_LENGTH = 10;
const BACKUP_SCHEMA = v.pipe(
    v.object({
        passphrase: v.pipe(
            v.string(),
            v.minLength(MIN_PASSPHRASE_LENGTH, `Use at least ${MIN_PASSPHRASE_LENGTH} characters. A few words work well.`),
        ),
        confirmation: v.string(),
    }),
    v.forward(
        v.check(({ passphrase, confirmation }) => passphrase === confirmation, 'The two passphrases don’t match.'),
        ['confirmation'],
    ),
);

/** Asks for a passphrase twice, then shares the backup file. */
export default function BackupForm() {
    const dispatch = useDispatch();
    const { createSignal, abortTask } = useAbortableTask();
    const { control, handleSubmit, setFocus } = useForm({
        defaultValues: { passphrase: '', confirmation: '' },
        resolver: standardSchemaResolver(BACKUP_SCHEMA),
    });

    async function createBackup({ passphrase }) {
        Keyboard.dismiss();
        const { error, meta } = await dispatch(shareLetterBackup(passphrase, { signal: createSignal() }));
        if (error && !meta.aborted) {
            throw error;
        }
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
                label="New passphrase"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('confirmation')}
            />
            <PasswordField
                isNewPassword
                control={control}
                name="confirmation"
                label="Repeat passphrase"
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <Notice
                icon="key-outline"
                message="Keep the passphrase somewhere safe. Without it nobody can open the backup, and it can’t be reset."
            />
            <AppButton icon="tray-arrow-up" label="Create backup" isBusy={isRunning} onPress={submitForm} />
            {isRunning && <AppButton mode="text" label="Cancel" onPress={abortTask} />}
        </>
    );
}
