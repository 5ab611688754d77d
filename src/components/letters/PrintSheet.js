import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import { printLetter, shareLetterPdf } from '~/store/actions/letterPrint';

const MESSAGES_BY_CODE = { 'letter-empty': msg`Write something first, then save or print it.` };

/** Shares `letter` as a PDF, or prints it. Closing the sheet cancels a PDF that is still being rendered. */
export default function PrintSheet({ letter, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { createSignal } = useAbortableTask();

    async function runAndDismiss(createThunk) {
        const signal = createSignal();
        try {
            await dispatch(createThunk(letter, { signal }));
            onDismiss();
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        }
    }

    const [startSave, isSaving] = useAsyncAction('shareLetterPdf', () => runAndDismiss(shareLetterPdf), MESSAGES_BY_CODE);
    const [startPrint, isPrinting] = useAsyncAction('printLetter', () => runAndDismiss(printLetter), MESSAGES_BY_CODE);

    return (
        <BottomSheet title={t`Save or print`} onDismiss={onDismiss}>
            <Text variant="bodyLarge">{t`The whole letter on its stationery. A PDF isn’t encrypted, so anyone who has it can read it.`}</Text>
            <AppButton
                icon="file-pdf-box"
                label={t`Save as PDF`}
                isBusy={isSaving}
                isDisabled={isPrinting}
                onPress={startSave}
            />
            <AppButton
                mode="tonal"
                icon="printer-outline"
                label={t`Print`}
                isBusy={isPrinting}
                isDisabled={isSaving}
                onPress={startPrint}
            />
        </BottomSheet>
    );
}
