import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';
import { useServices } from '~/global/ServicesContext';

/** Shows the camera until it reads a QR code. `onResult` gets the code's text, or null on cancel. */
export default function ScannerDialog({ onResult }) {
    const { ScannerView } = useServices().camera;
    const { colors } = useTheme();
    const [isTorchOn, setIsTorchOn] = useState(false);

    const actions = (
        <>
            <AppButton mode="tonal" label={isTorchOn ? 'Torch off' : 'Torch on'} onPress={() => setIsTorchOn(!isTorchOn)} />
            <AppButton mode="tonal" label="Cancel" onPress={() => onResult(null)} />
        </>
    );

    return (
        <AppDialog title="Scan any QR code" actions={actions} onDismiss={() => onResult(null)}>
            <ScannerView
                isTorchOn={isTorchOn}
                onCodeScanned={onResult}
                style={[styles.scanner, { backgroundColor: colors.canvas }]}
            />
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    scanner: { aspectRatio: 1 },
});
