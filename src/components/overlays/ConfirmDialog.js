import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';

import AppDialog from './AppDialog';

/** Asks before an action that cannot be undone. Render it while it is open; `onConfirm` may be async. */
export default function ConfirmDialog({ title, message, confirmLabel, onConfirm, onDismiss }) {
    const { t } = useLingui();
    const [runConfirm, isConfirming] = useAsyncAction('confirm', onConfirm);

    const actions = (
        <>
            <AppButton mode="tonal" label={t`Cancel`} isDisabled={isConfirming} onPress={onDismiss} />
            <AppButton isDestructive label={confirmLabel} isBusy={isConfirming} onPress={runConfirm} />
        </>
    );

    return (
        <AppDialog title={title} actions={actions} onDismiss={onDismiss}>
            <Text variant="bodyLarge">{message}</Text>
        </AppDialog>
    );
}
