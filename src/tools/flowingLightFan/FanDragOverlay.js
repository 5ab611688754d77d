import { clamp } from 'react-native-reanimated';

import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor } from '~/editor/session/editorContext';

import { SPREAD_RANGE } from './fanLayout';

// The distance from the middle, as a fraction of the artwork's width, at which the fan is fully spread.
const FULL_SPREAD_DISTANCE = 0.4;
const SPREAD_DECIMAL_COUNT = 2;

/** Opens the fan as far as the finger is from the middle, and holds the light under the finger until it lifts. */
export default function FanDragOverlay() {
    const { session } = useEditor();

    function spreadFan({ x }) {
        const spread = clamp(Math.abs(x - 0.5) / FULL_SPREAD_DISTANCE, SPREAD_RANGE.min, SPREAD_RANGE.max);
        session.updateParams({ spread: Number(spread.toFixed(SPREAD_DECIMAL_COUNT)) });
        session.updateView({ previewParams: { dragPose: { openness: 1, lightPosition: x } } });
    }

    useCanvasGestures({ onDrag: spreadFan, onDragEnd: () => session.updateView({ previewParams: undefined }) });
    return null;
}
