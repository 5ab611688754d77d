import { StyleSheet, View } from 'react-native';
import { Button, Portal } from 'react-native-paper';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { createFakeCamera } from '../../../test/services/createFakeCamera';
import { selectFiles } from './browserFiles';

// By default, the library downloads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: fileName => `/${fileName}` } });

/** Creates a camera that scans an image file in place of a live picture. */
export function createBrowserCamera() {
    const camera = createFakeCamera();

    async function scanImageFile() {
        const [file] = await selectFiles({ accept: 'image/*' });
        if (!file) {
            return;
        }
        const [barcode] = await readBarcodes(file, { formats: ['QRCode'] });
        if (barcode) {
            camera.emitCode(barcode.text);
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
