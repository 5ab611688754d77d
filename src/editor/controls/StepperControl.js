import Stepper from '~/components/controls/Stepper';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditorState } from '~/editor/session/editorContext';

import { useBinding } from './useBinding';

/** A Stepper for an integer of the editor's state. */
export default function StepperControl({ label, min, max, formatValue, ...bindingProps }) {
    const translateText = useTranslateText();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const value = useEditorState(selectValue);

    return (
        <Stepper
            label={translateText(label)}
            value={value}
            min={min}
            max={max}
            formatValue={formatValue}
            onChange={changeValue}
        />
    );
}
