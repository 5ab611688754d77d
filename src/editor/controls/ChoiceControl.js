import { useSelector } from 'react-redux';

import { useEditorState } from '~/editor/session/editorContext';
import { useProGate } from '~/navigation/useProGate';
import { selectIsItemLocked } from '~/store/reducers/account';

import ChoiceChip from './ChoiceChip';
import ControlLabel from './ControlLabel';
import OptionScroller from './OptionScroller';
import { useBinding } from './useBinding';

function LockableChip({ option, ...chipProps }) {
    const isLocked = useSelector(state => selectIsItemLocked(state, option));

    return <ChoiceChip title={option.title} icon={option.icon} isLocked={isLocked} {...chipProps} />;
}

/** A row of chips. Each of `options` is `{ id, title, icon, isPro }`, and its `id` is the value. */
export default function ChoiceControl({ label, options, ...bindingProps }) {
    const { selectValue, changeValue } = useBinding(bindingProps);
    const selectedId = useEditorState(selectValue);
    const runIfUnlocked = useProGate();

    return (
        <OptionScroller label={label}>
            <ControlLabel text={label} />
            {options.map(option => (
                <LockableChip
                    key={String(option.id)}
                    option={option}
                    isSelected={option.id === selectedId}
                    onPress={() => runIfUnlocked(option, () => changeValue(option.id))}
                />
            ))}
        </OptionScroller>
    );
}
