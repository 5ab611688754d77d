import SegmentedControl from '~/components/controls/SegmentedControl';
import ControlHint from '~/editor/controls/ControlHint';

const OPTIONS = [
    { id: 'keep', title: 'Keep both' },
    { id: 'replace', title: 'Replace old version' },
];

function getHint(tool, shouldReplace) {
    if (tool.shouldDiscardSources) {
        return shouldReplace
            ? 'The old version is deleted for good. A copy in Photos stays there.'
            : 'The old version stays in your Album, without your new covers.';
    }
    return shouldReplace ? 'The old version moves to Recently Deleted.' : 'The old version stays in your Album.';
}

/** Asks what becomes of the creation that is being edited again. */
export default function ReplaceChoice({ tool, shouldReplace, onChange }) {
    return (
        <>
            <SegmentedControl
                label="Old version"
                options={OPTIONS}
                selectedId={shouldReplace ? 'replace' : 'keep'}
                onSelect={id => onChange(id === 'replace')}
            />
            <ControlHint text={getHint(tool, shouldReplace)} />
        </>
    );
}
