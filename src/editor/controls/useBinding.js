import { useEditor } from '~/editor/session/editorContext';

/** Returns how a control reads and writes its value: the parameter `name`, unless `selectValue` and `onChange` are given. */
export function useBinding({ name, selectValue, onChange }) {
    const { session } = useEditor();

    return {
        selectValue: selectValue ?? (state => state.params[name]),
        changeValue: onChange ?? (value => session.updateParams({ [name]: value })),
    };
}
