import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import Slider from '@react-native-community/slider';
import { Text, useTheme } from 'react-native-paper';
import { clamp } from 'react-native-reanimated';

import AppIconButton from '~/components/controls/AppIconButton';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { selectIsDragging } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { MIN_TARGET_SIZE, OPACITIES, SPACING } from '~/global/theme';

import ControlLabel from './ControlLabel';
import { useBinding } from './useBinding';

// The buttons cross the whole range in about this many presses.
const BUTTON_PRESS_COUNT = 20;
// The native slider reports 32-bit floats, such as 0.30000001 for 0.3.
const VALUE_DECIMAL_COUNT = 4;

function ValueLabel({ selectValue, formatValue }) {
    const value = useEditorState(selectValue);

    return (
        <Text variant="titleSmall" style={styles.value}>
            {formatValue(value)}
        </Text>
    );
}

function SliderTrack({ label, min, max, step, selectValue, formatValue, isDisabled, onChange }) {
    const { session } = useEditor();
    const { colors } = useTheme();
    // The track renders once after a drag, not on each frame. Under a finger the native thumb moves by itself.
    const value = useEditorState(selectValue, (previous, next) => previous === next || selectIsDragging(session.getState()));
    const dragStepRef = useRef(null);

    function handleSlidingStart() {
        dragStepRef.current = session.startDrag();
    }

    function handleValueChange(nextValue) {
        // A screen reader changes the value without starting a drag.
        dragStepRef.current ??= session.createStep();
        dragStepRef.current.run(() => onChange(nextValue));
    }

    function handleSlidingComplete() {
        dragStepRef.current = null;
        session.endDrag();
    }

    return (
        <Slider
            tapToSeek
            disabled={isDisabled}
            accessibilityLabel={label}
            accessibilityValue={{ text: formatValue(value) }}
            minimumValue={min}
            maximumValue={max}
            step={step}
            // The library treats 0 as no value.
            value={value || Number.EPSILON}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            onSlidingStart={handleSlidingStart}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
            style={[styles.track, isDisabled && styles.disabled]}
        />
    );
}

/** A slider with its value and with buttons that do the same without a drag. A drag is one undo step. */
export default function SliderControl({ label, min, max, step = 1, formatValue = String, isDisabled, ...bindingProps }) {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const { session } = useEditor();
    const { colors } = useTheme();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const buttonIncrement = step * Math.max(1, Math.round((max - min) / step / BUTTON_PRESS_COUNT));
    const noun = translateText(label).toLowerCase();

    function changeRoundedValue(value) {
        const roundedValue = Number(clamp(value, min, max).toFixed(VALUE_DECIMAL_COUNT));
        // A press at the end of the range must not become an undo step.
        if (Math.abs(roundedValue - selectValue(session.getState())) > step / 2) {
            changeValue(roundedValue);
        }
    }

    function incrementValue(direction) {
        changeRoundedValue(selectValue(session.getState()) + direction * buttonIncrement);
    }

    return (
        <View style={styles.row}>
            <View style={styles.caption}>
                <ControlLabel text={label} />
                <ValueLabel selectValue={selectValue} formatValue={formatValue} />
            </View>
            <AppIconButton
                icon="minus"
                label={t`Decrease ${noun}`}
                color={colors.onSurfaceVariant}
                isDisabled={isDisabled}
                onPress={() => incrementValue(-1)}
            />
            <SliderTrack
                label={translateText(label)}
                min={min}
                max={max}
                step={step}
                selectValue={selectValue}
                formatValue={formatValue}
                isDisabled={isDisabled}
                onChange={changeRoundedValue}
            />
            <AppIconButton
                icon="plus"
                label={t`Increase ${noun}`}
                color={colors.onSurfaceVariant}
                isDisabled={isDisabled}
                onPress={() => incrementValue(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
    caption: { minWidth: '22%', maxWidth: '45%' },
    value: { fontVariant: ['tabular-nums'] },
    disabled: { opacity: OPACITIES.disabled },
    track: { flex: 1, height: MIN_TARGET_SIZE },
});
