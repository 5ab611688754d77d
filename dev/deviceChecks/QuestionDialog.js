import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';

/** Asks the tester about a result that code cannot observe. `onResult` gets true, false, or null on dismissal. */
export default function QuestionDialog({ question, onResult }) {
    const actions = (
        <>
            <AppButton mode="tonal" label="No" onPress={() => onResult(false)} />
            <AppButton label="Yes" onPress={() => onResult(true)} />
        </>
    );

    return (
        <AppDialog title="Did it work?" actions={actions} onDismiss={() => onResult(null)}>
            <Text variant="bodyLarge">{question}</Text>
        </AppDialog>
    );
}
