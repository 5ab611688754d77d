import { StyleSheet, View } from 'react-native';
import decodeQrCode from 'jsqr';
import { Button, Portal } from 'react-native-paper';

import { createFakeCamera } from '../../../test/services/createFakeCamera';
import { selectFiles } from './browserFiles';

async function readQrCode(file) {
    const bitmap = await createImageBitmap(file);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data, width, height } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return decodeQrCode(data, width, height)?.data;
}

/** Creates a camera that scans an image file in place of a live picture. */
export function createBrowserCamera() {
    const camera = createFakeCamera();

    async function scanImageFile() {
        const [file] = await selectFiles({ accept: 'image/*' });
        if (!file) {
            return;
        }
        const text = await readQrCode(file);
        if (text) {
            camera.emitCode(text);
        } else {
            window.alert('There is no QR code in that image.');
        }
    }

    function ScannerView(props) {
        return (
            <>
                <camera.ScannerView {...props} />
                {/* The portal keeps the button above the screen's viewfinder overlay. */}
                <Portal>
                    <View style={styles.buttonContainer}>
                        <Button mode="contained-tonal" onPress={scanImageFile}>
                            Scan an image file
                        </Button>
                    </View>
                </Portal>
            </>
        );
    }

    return { ...camera, ScannerView };
}

const styles = StyleSheet.create({
    buttonContainer: { position: 'absolute', top: '13%', alignSelf: 'center' },
});
