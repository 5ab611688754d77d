import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';

import { SPACING } from '~/global/theme';

import IconButtonGroup from './IconButtonGroup';

const STEP_FRACTION = 0.04;
const SCALE_STEP = 1.1;
const MOVE_BUTTONS = [
    { icon: 'arrow-left', label: msg`Move left`, value: { x: -STEP_FRACTION, y: 0 } },
    { icon: 'arrow-up', label: msg`Move up`, value: { x: 0, y: -STEP_FRACTION } },
    { icon: 'arrow-down', label: msg`Move down`, value: { x: 0, y: STEP_FRACTION } },
    { icon: 'arrow-right', label: msg`Move right`, value: { x: STEP_FRACTION, y: 0 } },
];
const SCALE_BUTTONS = [
    { icon: 'magnify-minus-outline', label: msg`Crop wider`, value: 1 / SCALE_STEP },
    { icon: 'magnify-plus-outline', label: msg`Crop closer`, value: SCALE_STEP },
];

/** Does what a drag and a pinch do. `onMove` receives an offset in fractions, and the optional `onScale` a factor. */
export default function NudgeButtons({ onMove, onScale }) {
    return (
        <View style={styles.row}>
            <IconButtonGroup buttons={MOVE_BUTTONS} onPress={onMove} />
            {onScale && <IconButtonGroup buttons={SCALE_BUTTONS} onPress={onScale} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
});
