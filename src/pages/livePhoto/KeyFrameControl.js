import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';
import { Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { MIN_TARGET_SIZE } from '~/global/theme';

/** Chooses `stillTime` among a segment's `frameTimes`, by slider or frame by frame. */
export default function KeyFrameControl({ frameTimes, stillTime, onChange }) {
    const { colors } = useTheme();
    const frameNumber = frameTimes.indexOf(stillTime) + 1;
    const selectFrame = number => onChange(frameTimes[Math.round(number) - 1]);

    return (
        <View style={styles.row}>
            <Text aria-hidden variant="labelMedium" style={[styles.label, { color: colors.onSurfaceVariant }]}>
                Key frame
            </Text>
            <AppIconButton
                icon="chevron-left"
                label="Previous frame"
                isDisabled={frameNumber === 1}
                onPress={() => selectFrame(frameNumber - 1)}
            />
            <Slider
                tapToSeek
                accessibilityLabel="Key frame"
                accessibilityValue={{ text: `${frameNumber} of ${frameTimes.length}` }}
                minimumValue={1}
                maximumValue={frameTimes.length}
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
                label="Next frame"
                isDisabled={frameNumber === frameTimes.length}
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
