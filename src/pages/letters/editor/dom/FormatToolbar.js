import { useEditorState } from '@tiptap/react';

import ControlButton from './ControlButton';
import { focusEditor } from './usePageEditor';

const MARK_TYPES = ['bold', 'italic', 'highlight'];

function selectToolbarState({ editor }) {
    return {
        activeMarkTypes: MARK_TYPES.filter(type => editor.isActive(type)),
        hasUndo: editor.can().undo(),
        hasRedo: editor.can().redo(),
    };
}

/** The marks, undo and redo. It is the bottom row of the web view, and so sits on the keyboard. */
export default function FormatToolbar({ editor, labels }) {
    const { activeMarkTypes, hasUndo, hasRedo } = useEditorState({ editor, selector: selectToolbarState });

    function toggleMark(type) {
        focusEditor(editor);
        editor.commands.toggleMark(type);
    }

    return (
        <div role="toolbar" aria-label={labels.formatting} className="control-bar format-toolbar">
            {MARK_TYPES.map(type => (
                <ControlButton
                    key={type}
                    icon={type}
                    label={labels[type]}
                    isPressed={activeMarkTypes.includes(type)}
                    onPress={() => toggleMark(type)}
                />
            ))}
            <span className="spacer" />
            <ControlButton icon="undo" label={labels.undo} isDisabled={!hasUndo} onPress={() => editor.commands.undo()} />
            <ControlButton icon="redo" label={labels.redo} isDisabled={!hasRedo} onPress={() => editor.commands.redo()} />
            <ControlButton
                icon="hideKeyboard"
                label={labels.hideKeyboard}
                className="hide-keyboard"
                onPress={() => document.activeElement.blur()}
            />
        </div>
    );
}
