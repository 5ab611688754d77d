import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Takes the touches on its parent for DOUBLE_TAP_TIMEOUT_MS after it mounts, so that the second tap of a double tap cannot
 * press a control that the first one revealed. Give it a `key` that changes when the controls under it do.
 */
export default function DoubleTapGuard() {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, []);

    return isActive && <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
