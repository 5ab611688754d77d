import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { clamp } from 'react-native-reanimated';

import SliderRow from '~/components/controls/SliderRow';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useSettledState } from '~/editor/session/useSettledState';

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

/** A slider with its value and with buttons that do the same without a drag. A drag is one undo step. */
export default function SliderControl({ label, min, max, step = 1, formatValue = String, isDisabled, ...bindingProps }) {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const { session } = useEditor();
    const { selectValue, changeValue } = useBinding(bindingProps);
    // Under a finger the native thumb moves by itself.
    const settledValue = useSettledState(selectValue);
    const dragStepRef = useRef(null);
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

    function handleSlidingStart() {
        dragStepRef.current = session.startDrag();
    }

    function handleValueChange(value) {
        // A screen reader changes the value without starting a drag.
        dragStepRef.current ??= session.createStep();
        dragStepRef.current.run(() => changeRoundedValue(value));
    }

    function handleSlidingComplete() {
        dragStepRef.current = null;
        session.endDrag();
    }

    return (
        <SliderRow
            label={translateText(label)}
            // The library treats 0 as no value.
            value={settledValue || Number.EPSILON}
            valueText={formatValue(settledValue)}
            minimumValue={min}
            maximumValue={max}
            step={step}
            isDisabled={isDisabled}
            decreaseButton={{ icon: 'minus', label: t`Decrease ${noun}`, onPress: () => incrementValue(-1) }}
            increaseButton={{ icon: 'plus', label: t`Increase ${noun}`, onPress: () => incrementValue(1) }}
            onSlidingStart={handleSlidingStart}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
        >
            <ValueLabel selectValue={selectValue} formatValue={formatValue} />
        </SliderRow>
    );
}

const styles = StyleSheet.create({
    value: { fontVariant: ['tabular-nums'] },
});
