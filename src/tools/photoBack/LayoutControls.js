import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlHint from '~/editor/controls/ControlHint';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { getOption } from '~/tools/shared/getOption';

const BACK_PAGE_INDEX = 1;

const LAYOUTS = [
    {
        id: 'pair',
        title: msg`With front`,
        outputFormat: 'jpeg',
        params: { isFrontShown: true },
        hint: msg`Both sides in one picture.`,
    },
    {
        id: 'back',
        title: msg`Back only`,
        outputFormat: 'jpeg',
        params: { isFrontShown: false },
        hint: msg`The back, in the shape of your photo.`,
    },
    {
        id: 'duplex',
        title: 'PDF',
        outputFormat: 'pdf',
        params: {},
        hint: msg`Two pages, to print on both sides of one sheet.`,
    },
];

// The export sheet sets the output format too, so the layout is derived from it and is not a parameter of its own.
function selectLayoutId({ params, outputFormat }) {
    if (outputFormat === 'pdf') {
        return 'duplex';
    }
    return params.isFrontShown ? 'pair' : 'back';
}

/** Chooses between the back with its front, the back alone and a two-sided PDF. */
export default function LayoutControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const { hint } = getOption(LAYOUTS, useEditorState(selectLayoutId));

    function changeLayout(layoutId) {
        const { outputFormat, params } = getOption(LAYOUTS, layoutId);
        session.updateDocument({ outputFormat, params });
        session.updateView({ pageIndex: BACK_PAGE_INDEX });
    }

    return (
        <>
            <ChoiceControl label={t`Layout`} options={LAYOUTS} selectValue={selectLayoutId} onChange={changeLayout} />
            <ControlHint text={hint} />
        </>
    );
}
