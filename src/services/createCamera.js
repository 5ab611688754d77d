import { Camera, CameraView } from 'expo-camera';

import { logWarning } from '~/global/logger';

import { createPermission } from './createPermission';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function ScannerView({ isTorchOn, onCodeScanned, style }) {
    return (
        <CameraView
            style={style}
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            // On Android `data` is ML Kit's display text, which can omit part of the code. iOS has no `raw`.
            onBarcodeScanned={({ raw, data }) => onCodeScanned(raw ?? data)}
            onMountError={({ message }) => logWarning(`camera did not start: ${message}`)}
        />
    );
}

/** Creates the camera. Its ScannerView reports a QR code for as long as the code is in view, many times a second. */
export function createCamera() {
    return {
        ...createPermission({
            getResponse: Camera.getCameraPermissionsAsync,
            requestResponse: Camera.requestCameraPermissionsAsync,
        }),
        ScannerView,
    };
}
