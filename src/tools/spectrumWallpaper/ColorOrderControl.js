import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { nameColors } from '~/color/names';
import Touchable from '~/components/controls/Touchable';
import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import SelectionRing from '~/editor/controls/SelectionRing';
import { usePanelSizes } from '~/editor/controls/usePanelSizes';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { RADII } from '~/global/theme';

import { listWallpaperColors } from './colorOrder';
import { arrangeColors, createReorderGesture, moveColor } from './reorderColors';

/** Reorders the wallpaper's colours by a drag, or by selecting one and pressing a button. */
export default function ColorOrderControl() {
    const { t } = useLingui();
    const { session } = useEditor();
    const { colors } = useTheme();
    const { photoThumbnailSize } = usePanelSizes();
    const hexes = useEditorState(listWallpaperColors, shallowEqual);
    const selectedIndex = useEditorState(state => Math.max(0, hexes.indexOf(state.toolView.selectedHex)));
    const [rowWidth, setRowWidth] = useState(0);
    const gesture = useMemo(() => createReorderGesture(session, rowWidth), [session, rowWidth]);
    const moveSelectedColor = offset => moveColor(session, hexes[selectedIndex], selectedIndex + offset);
    const swatchStyle = { height: photoThumbnailSize, borderColor: colors.outline };

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    role="radiogroup"
                    aria-label={t`Colour order`}
                    onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
                    style={styles.row}
                >
                    {nameColors(hexes).map(({ hex, name }, index) => (
                        <Animated.View key={hex} layout={LinearTransition} style={styles.column}>
                            <Touchable
                                role="radio"
                                aria-label={t(name)}
                                aria-checked={index === selectedIndex}
                                onPress={() => session.updateToolView({ selectedHex: hex })}
                            >
                                <SelectionRing isSelected={index === selectedIndex} borderRadius={RADII.md}>
                                    <View style={[styles.swatch, swatchStyle, { backgroundColor: hex }]} />
                                </SelectionRing>
                            </Touchable>
                        </Animated.View>
                    ))}
                </View>
            </GestureDetector>
            <ControlRow>
                <ControlButton
                    icon="arrow-left"
                    label={t`Earlier`}
                    isDisabled={selectedIndex === 0}
                    onPress={() => moveSelectedColor(-1)}
                />
                <ControlButton
                    icon="swap-horizontal"
                    label={t`Reverse`}
                    onPress={() => arrangeColors(session, [...hexes].reverse())}
                />
                <ControlButton
                    icon="arrow-right"
                    label={t`Later`}
                    isDisabled={selectedIndex === hexes.length - 1}
                    onPress={() => moveSelectedColor(1)}
                />
            </ControlRow>
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    swatch: { borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.md },
});
