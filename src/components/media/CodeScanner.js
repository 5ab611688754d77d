import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { MD3Colors, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import { usePermission } from '~/components/hooks/usePermission';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import StatusMessage from '~/components/status/StatusMessage';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';

const SCAN_DEBOUNCE_MS = 2000;
const VIEWFINDER_PATH =
    'M2 22V10a8 8 0 0 1 8 -8H22M78 2H90a8 8 0 0 1 8 8V22M98 78V90a8 8 0 0 1 -8 8H78M22 98H10a8 8 0 0 1 -8 -8V78';

// The camera picture is not themed, so the corners are white with a dark outline in both colour schemes.
function Viewfinder() {
    return (
        <View aria-hidden style={styles.viewfinder}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
                <Path d={VIEWFINDER_PATH} stroke={MD3Colors.neutral0} strokeOpacity={0.35} strokeWidth={3} />
                <Path d={VIEWFINDER_PATH} stroke={MD3Colors.neutral100} strokeWidth={1.6} />
            </Svg>
        </View>
    );
}

function CameraPreview({ isPaused, onCodeScanned }) {
    const { t } = useLingui();
    const { camera } = useServices();
    const { colors } = useTheme();
    const isFocused = useIsFocused();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const lastScanTimesRef = useRef(new Map());

    // The camera reports a code on every frame. It counts again only after SCAN_DEBOUNCE_MS out of view.
    function handleFrameCode(text) {
        const lastScanTimes = lastScanTimesRef.current;
        const now = Date.now();
        const isStillInView = now - (lastScanTimes.get(text) ?? -Infinity) < SCAN_DEBOUNCE_MS;
        if (isStillInView) {
            lastScanTimes.set(text, now);
        } else if (!isPaused) {
            lastScanTimes.set(text, now);
            onCodeScanned(text);
        }
    }

    return (
        <View style={styles.preview}>
            {isFocused && (
                <camera.ScannerView isTorchOn={isTorchOn} onCodeScanned={handleFrameCode} style={StyleSheet.absoluteFill} />
            )}
            <Viewfinder />
            <AppIconButton
                role="switch"
                label={t`Torch`}
                aria-checked={isTorchOn}
                icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
                color={isTorchOn ? colors.onPrimary : colors.onSurface}
                onPress={() => setIsTorchOn(!isTorchOn)}
                style={[styles.torchButton, { backgroundColor: isTorchOn ? colors.primary : colors.surface }]}
            />
        </View>
    );
}

/**
 * Fills a screen with a QR code scanner and its permission states. `onCodeScanned(text)` is called once each time a code
 * comes into view, and not while `isPaused`. `children` are buttons, which are also shown when the camera is denied.
 */
export default function CodeScanner({ hint, isPaused = false, onCodeScanned, children }) {
    const { t } = useLingui();
    const { camera, links } = useServices();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const permission = usePermission(camera);

    if (permission === null || permission === 'undetermined') {
        return <LoadingIndicator label={t`Starting the camera`} />;
    }
    if (permission === 'denied') {
        return (
            <StatusMessage
                icon="camera-off-outline"
                title={t`Camera access is off`}
                body={t`Deckle needs the camera to read QR codes. It doesn’t take or keep any pictures.`}
            >
                <AppButton label={t`Open Settings`} onPress={links.openSettings} />
                {children}
            </StatusMessage>
        );
    }
    return (
        <>
            <CameraPreview isPaused={isPaused} onCodeScanned={onCodeScanned} />
            <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.lg }]}>
                {hint && (
                    <Text variant="bodyLarge" style={styles.hint}>
                        {hint}
                    </Text>
                )}
                {children}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    preview: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: MD3Colors.neutral0 },
    viewfinder: { width: '66%', height: '66%', pointerEvents: 'none' },
    torchButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg, padding: SPACING.md },
    panel: { gap: SPACING.md, padding: SPACING.lg },
    hint: { textAlign: 'center' },
});
