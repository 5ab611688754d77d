import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';

/** Prompts to split a long screenshot. `onResult` receives whether to do so. */
export default function SplitDialog({ onResult, onCancel }) {
    const { t } = useLingui();
    const actions = (
        <>
            <AppButton mode="tonal" label={t`Shrink it`} onPress={() => onResult(false)} />
            <AppButton label={t`Split into parts`} onPress={() => onResult(true)} />
        </>
    );

    return (
        <AppDialog title={t`That’s a long screenshot`} actions={actions} onDismiss={onCancel}>
            <Text variant="bodyLarge">
                {t`Split between its lines of text, it stays as sharp as it is now. As one picture it has to shrink, and may be hard to read.`}
            </Text>
        </AppDialog>
    );
}
