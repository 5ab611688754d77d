import { useLingui } from '@lingui/react/macro';

import SegmentedControl from '~/components/controls/SegmentedControl';
import ControlHint from '~/editor/controls/ControlHint';

/** Asks what becomes of the creation that is being edited again. `choice` comes from getReplaceChoice. */
export default function ReplaceChoice({ choice, shouldReplace, onChange }) {
    const { t } = useLingui();
    const options = [
        { id: 'keep', title: choice.keepTitle },
        { id: 'replace', title: choice.replaceTitle },
    ];

    return (
        <>
            <SegmentedControl
                label={t`Old version`}
                options={options}
                selectedId={shouldReplace ? 'replace' : 'keep'}
                onSelect={id => onChange(id === 'replace')}
            />
            <ControlHint text={shouldReplace ? choice.replaceHint : choice.keepHint} />
        </>
    );
}
