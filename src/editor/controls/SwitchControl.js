import SwitchRow from '~/components/controls/SwitchRow';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditorState } from '~/editor/session/editorContext';

import ControlLabel from './ControlLabel';
import { useBinding } from './useBinding';

/** A switch for a boolean value. */
export default function SwitchControl({ label, ...bindingProps }) {
    const translateText = useTranslateText();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const isOn = useEditorState(selectValue);

    return (
        <SwitchRow label={translateText(label)} isOn={isOn} onChange={changeValue}>
            <ControlLabel text={label} />
        </SwitchRow>
    );
}
