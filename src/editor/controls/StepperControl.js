import Stepper from '~/components/controls/Stepper';
import { useEditorState } from '~/editor/session/editorContext';

import { useBinding } from './useBinding';

/** A Stepper for an integer of the editor's state. */
export default function StepperControl({ label, min, max, formatValue, ...bindingProps }) {
    const { selectValue, changeValue } = useBinding(bindingProps);
    const value = useEditorState(selectValue);

    return <Stepper label={label} value={value} min={min} max={max} formatValue={formatValue} onChange={changeValue} />;
}
