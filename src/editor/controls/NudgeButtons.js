import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { RADII, SPACING } from '~/global/theme';

const STEP_FRACTION = 0.04;
const SCALE_STEP = 1.1;
const DIRECTIONS = [
    { icon: 'arrow-left', label: msg`Move left`, offset: { x: -STEP_FRACTION, y: 0 } },
    { icon: 'arrow-up', label: msg`Move up`, offset: { x: 0, y: -STEP_FRACTION } },
    { icon: 'arrow-down', label: msg`Move down`, offset: { x: 0, y: STEP_FRACTION } },
    { icon: 'arrow-right', label: msg`Move right`, offset: { x: STEP_FRACTION, y: 0 } },
];

/** Does what a drag and a pinch do. `onMove` receives an offset in fractions, and the optional `onScale` a factor. */
export default function NudgeButtons({ onMove, onScale }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const groupStyle = [styles.group, { backgroundColor: colors.surfaceVariant }];

    return (
        <View style={styles.row}>
            <View style={groupStyle}>
                {DIRECTIONS.map(({ icon, label, offset }) => (
                    <AppIconButton key={icon} icon={icon} label={t(label)} onPress={() => onMove(offset)} />
                ))}
            </View>
            {onScale && (
                <View style={groupStyle}>
                    <AppIconButton
                        icon="magnify-minus-outline"
                        label={t`Crop wider`}
                        onPress={() => onScale(1 / SCALE_STEP)}
                    />
                    <AppIconButton icon="magnify-plus-outline" label={t`Crop closer`} onPress={() => onScale(SCALE_STEP)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
    group: { flexDirection: 'row', borderRadius: RADII.full },
});
