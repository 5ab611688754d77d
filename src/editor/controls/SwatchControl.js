import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { selectReadableColor } from '~/color/tones';
import Touchable from '~/components/controls/Touchable';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditorState } from '~/editor/session/editorContext';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

import ControlLabel from './ControlLabel';
import OptionScroller from './OptionScroller';
import SelectionRing from './SelectionRing';
import { useBinding } from './useBinding';

/** A row of colours. Each of `options` is `{ id, title, color, icon }`, and its `id` is the value. */
export default function SwatchControl({ label, options, ...bindingProps }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const selectedId = useEditorState(selectValue);

    return (
        <OptionScroller label={label}>
            <ControlLabel text={label} />
            <View style={styles.swatches}>
                {options.map(({ id, title, color, icon }) => (
                    <Touchable
                        key={id}
                        role="radio"
                        aria-label={translateText(title)}
                        aria-checked={id === selectedId}
                        onPress={() => changeValue(id)}
                        style={styles.target}
                    >
                        <SelectionRing isSelected={id === selectedId} borderRadius={RADII.full}>
                            <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.outline }]}>
                                {icon && (
                                    <Icon
                                        source={icon}
                                        size={ICON_SIZES.md}
                                        color={selectReadableColor(color, [colors.onSurface, colors.surface])}
                                    />
                                )}
                            </View>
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
    swatch: {
        alignItems: 'center',
        justifyContent: 'center',
        width: SPACING.xxl,
        height: SPACING.xxl,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADII.full,
    },
});
