import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import Slider from '@react-native-community/slider';
import { Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { MIN_TARGET_SIZE } from '~/global/theme';

/** Chooses `stillTime` among a segment's `frameTimes`, by slider or frame by frame. */
export default function KeyFrameControl({ frameTimes, stillTime, onChange }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const frameNumber = frameTimes.indexOf(stillTime) + 1;
    const frameCount = frameTimes.length;
    const selectFrame = number => onChange(frameTimes[Math.round(number) - 1]);

    return (
        <View style={styles.row}>
            <Text aria-hidden variant="labelMedium" style={[styles.label, { color: colors.onSurfaceVariant }]}>
                {t`Key frame`}
            </Text>
            <AppIconButton
                icon="chevron-left"
                label={t`Previous frame`}
                isDisabled={frameNumber === 1}
                onPress={() => selectFrame(frameNumber - 1)}
            />
            <Slider
                tapToSeek
                accessibilityLabel={t`Key frame`}
                accessibilityValue={{ text: t`${frameNumber} of ${frameCount}` }}
                minimumValue={1}
                maximumValue={frameCount}
                step={1}
                value={frameNumber}
                minimumTrackTintColor={colors.outline}
                maximumTrackTintColor={colors.outline}
                thumbTintColor={colors.onSurface}
                onValueChange={selectFrame}
                style={styles.slider}
            />
            <AppIconButton
                icon="chevron-right"
                label={t`Next frame`}
                isDisabled={frameNumber === frameCount}
                onPress={() => selectFrame(frameNumber + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    label: { maxWidth: '30%' },
    slider: { flex: 1, height: MIN_TARGET_SIZE },
});
