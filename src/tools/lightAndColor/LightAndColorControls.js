import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import SwitchControl from '~/editor/controls/SwitchControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { ADJUSTMENTS, formatSigned, MAX_PERCENT } from './adjustments';
import { selectPointIndex } from './curveGesture';
import CurveGraph from './CurveGraph';
import { CURVE_POINT_TITLES, moveCurvePoint } from './toneCurve';

function AmountSlider({ adjustment: { maxAmount, step, formatAmount }, ...sliderProps }) {
    return <SliderControl min={-maxAmount} max={maxAmount} step={step} formatValue={formatAmount} {...sliderProps} />;
}

function CurvePointSlider({ adjustment }) {
    const { session } = useEditor();
    const { curveParamName, maxAmount } = adjustment;
    const pointIndex = useEditorState(selectPointIndex);

    function handleChange(amount) {
        const points = session.getState().params[curveParamName];
        const point = { ...points[pointIndex], value: amount / maxAmount };
        session.updateParams({ [curveParamName]: moveCurvePoint(points, pointIndex, point) });
    }

    return (
        <AmountSlider
            adjustment={adjustment}
            label={CURVE_POINT_TITLES[pointIndex]}
            selectValue={state => state.params[curveParamName][pointIndex].value * maxAmount}
            onChange={handleChange}
        />
    );
}

function createAdjustmentTab(adjustment) {
    const { id, title, icon } = adjustment;
    const content = (
        <>
            <CurveGraph adjustment={adjustment} />
            <CurvePointSlider adjustment={adjustment} />
            <AmountSlider adjustment={adjustment} name={id} label={msg`Overall`} />
        </>
    );
    return { id, title, icon, content, isTall: true };
}

const PERCENT_RANGE = { min: -MAX_PERCENT, max: MAX_PERCENT, formatValue: formatSigned };
const ENHANCE_CONTROLS = (
    <>
        <SwitchControl name="isAuto" label={msg`Auto`} />
        <SliderControl name="contrast" label={msg`Contrast`} {...PERCENT_RANGE} />
        <SliderControl name="saturation" label={msg`Saturation`} {...PERCENT_RANGE} />
    </>
);

const TABS = [
    { id: 'enhance', title: msg`Enhance`, icon: 'auto-fix', content: ENHANCE_CONTROLS, shouldFitContent: true },
    ...ADJUSTMENTS.map(createAdjustmentTab),
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Light & Colour. */
export default function LightAndColorControls() {
    return <ControlTabs tabs={TABS} />;
}
