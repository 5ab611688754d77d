import DateField from '~/components/forms/DateField';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditorState } from '~/editor/session/editorContext';

import { useBinding } from './useBinding';

/** A field for a YYYY-MM-DD value. */
export default function DateControl({ label, ...bindingProps }) {
    const translateText = useTranslateText();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const isoDate = useEditorState(selectValue);

    return <DateField label={translateText(label)} isoDate={isoDate} onChange={changeValue} />;
}
