import { useEditorState } from '@tiptap/react';

import ControlButton from './ControlButton';
import { focusEditor } from './usePageEditor';

const MARKS = [
    { type: 'bold', label: 'Bold' },
    { type: 'italic', label: 'Italic' },
    { type: 'highlight', label: 'Highlight' },
];

function selectToolbarState({ editor }) {
    return {
        activeMarkTypes: MARKS.map(mark => mark.type).filter(type => editor.isActive(type)),
        hasUndo: editor.can().undo(),
        hasRedo: editor.can().redo(),
    };
}

/** The marks, undo and redo. It is the bottom row of the web view, and so sits on the keyboard. */
export default function FormatToolbar({ editor }) {
    const { activeMarkTypes, hasUndo, hasRedo } = useEditorState({ editor, selector: selectToolbarState });

    function toggleMark(type) {
        focusEditor(editor);
        editor.commands.toggleMark(type);
    }

    return (
        <div role="toolbar" aria-label="Formatting" className="control-bar format-toolbar">
            {MARKS.map(({ type, label }) => (
                <ControlButton
                    key={type}
                    icon={type}
                    label={label}
                    isPressed={activeMarkTypes.includes(type)}
                    onPress={() => toggleMark(type)}
                />
            ))}
            <span className="spacer" />
            <ControlButton icon="undo" label="Undo typing" isDisabled={!hasUndo} onPress={() => editor.commands.undo()} />
            <ControlButton icon="redo" label="Redo typing" isDisabled={!hasRedo} onPress={() => editor.commands.redo()} />
            <ControlButton
                icon="hideKeyboard"
                label="Hide keyboard"
                className="hide-keyboard"
                onPress={() => document.activeElement.blur()}
            />
        </div>
    );
}
