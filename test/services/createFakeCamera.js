import { useEffect } from 'react';
import { View } from 'react-native';

import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';

/** Creates a camera whose mounted scanner reports each text given to `emitCode`. */
export function createFakeCamera() {
    const codes = createEmitter();

    function ScannerView({ isTorchOn, onCodeScanned, style }) {
        useEffect(() => codes.subscribe(text => onCodeScanned?.(text)), [onCodeScanned]);

        return <View testID={isTorchOn ? 'scanner-torch-on' : 'scanner-torch-off'} style={style} />;
    }

    return { ...createFakePermission(), ScannerView, emitCode: codes.emit };
}
