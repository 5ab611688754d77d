import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import SegmentedControl from '~/components/controls/SegmentedControl';
import BottomSheet from '~/components/overlays/BottomSheet';
import { LARGE_FONT_SCALE, SPACING } from '~/global/theme';
import { ENVELOPES, PALETTES, STATIONERY } from '~/letters/themes';

import ThemeOption from './ThemeOption';

const COLUMN_COUNT = 3;
const MAX_OPTION_WIDTH = 150;
// Each id is the name of the form field that the picker sets.
const PICKERS = [
    { id: 'envelopeId', title: msg`Envelope`, themes: ENVELOPES },
    { id: 'paletteId', title: msg`Palette`, themes: PALETTES },
    { id: 'stationeryId', title: msg`Paper`, themes: STATIONERY },
];

/** The envelope, palette and paper pickers. `onSelect` receives the field's name and the theme. */
export default function ThemeSheet({ themeIds, onSelect, onDismiss }) {
    const { t } = useLingui();
    const { width, fontScale } = useWindowDimensions();
    const [fieldName, setFieldName] = useState(PICKERS[0].id);
    // The sheet keeps the height of its tallest picker, so that the switch does not move under the thumb.
    const [minHeight, setMinHeight] = useState(0);
    const { title, themes } = PICKERS.find(picker => picker.id === fieldName);
    const columnCount = fontScale > LARGE_FONT_SCALE ? COLUMN_COUNT - 1 : COLUMN_COUNT;
    const optionWidth = Math.min(Math.floor((width - 2 * SPACING.lg) / columnCount), MAX_OPTION_WIDTH);

    // Without a backdrop, the letter behind the sheet shows each choice in its true colours.
    return (
        <BottomSheet title={t`Stationery`} hasBackdrop={false} onDismiss={onDismiss}>
            <SegmentedControl label={t`Stationery part`} options={PICKERS} selectedId={fieldName} onSelect={setFieldName} />
            <View
                role="radiogroup"
                aria-label={t(title)}
                onLayout={event => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
                style={[styles.grid, { minHeight }]}
            >
                {themes.map(theme => (
                    <ThemeOption
                        key={theme.id}
                        fieldName={fieldName}
                        theme={theme}
                        themeIds={themeIds}
                        width={optionWidth}
                        onPress={() => onSelect(fieldName, theme)}
                    />
                ))}
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
});
