import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { useEditorState } from '~/editor/session/editorContext';
import { RADII, SPACING } from '~/global/theme';

import ControlLabel from './ControlLabel';
import OptionScroller from './OptionScroller';
import SelectionRing from './SelectionRing';
import { useBinding } from './useBinding';

/** A row of colours. Each of `options` is `{ id, title, color }`, and its `id` is the value. */
export default function SwatchControl({ label, options, ...bindingProps }) {
    const { colors } = useTheme();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const selectedId = useEditorState(selectValue);

    return (
        <OptionScroller label={label}>
            <ControlLabel text={label} />
            <View style={styles.swatches}>
                {options.map(({ id, title, color }) => (
                    <Touchable
                        key={id}
                        role="radio"
                        aria-label={title}
                        aria-checked={id === selectedId}
                        onPress={() => changeValue(id)}
                        style={styles.target}
                    >
                        <SelectionRing isSelected={id === selectedId} borderRadius={RADII.full}>
                            <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.outline }]} />
                        </SelectionRing>
                    </Touchable>
                ))}
            </View>
        </OptionScroller>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row' },
    target: { alignItems: 'center', justifyContent: 'center' },
    swatch: { width: SPACING.xxl, height: SPACING.xxl, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.full },
});
