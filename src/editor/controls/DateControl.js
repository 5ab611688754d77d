import DateField from '~/components/forms/DateField';
import { useEditorState } from '~/editor/session/editorContext';

import { useBinding } from './useBinding';

/** A field for a YYYY-MM-DD value. */
export default function DateControl({ label, ...bindingProps }) {
    const { selectValue, changeValue } = useBinding(bindingProps);
    const isoDate = useEditorState(selectValue);

    return <DateField label={label} isoDate={isoDate} onChange={changeValue} />;
}
