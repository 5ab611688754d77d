import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { useServices } from '~/global/ServicesContext';
import { getDistance } from '~/graphics/geometry';

import { selectFoilState } from './foilState';
import { CLEARED_PROGRESS, SCRATCHED_PROGRESS } from './revealTimeline';

const MIN_POINT_SPACING = 0.015;
const POINTS_PER_HAPTIC = 4;
const CLEARING_DURATION_MS = 500;

function ScratchableFoil({ hasStrokes }) {
    const { session } = useEditor();
    const { haptics } = useServices();

    function updateStrokes(strokes) {
        session.updateParams({ strokes });
        if (selectFoilState(session.getState()) === 'cleared') {
            haptics.playSuccess();
        } else if (strokes.at(-1).length % POINTS_PER_HAPTIC === 1) {
            haptics.playSelection();
        }
    }

    function startStroke(point) {
        updateStrokes([...session.getState().params.strokes, [point]]);
    }

    function extendStroke(point) {
        const state = session.getState();
        const stroke = state.params.strokes.at(-1) ?? [point];
        const spacing = getDistance(stroke.at(-1), point);
        if (spacing >= MIN_POINT_SPACING && selectFoilState(state) !== 'cleared') {
            updateStrokes([...state.params.strokes.slice(0, -1), [...stroke, point]]);
        }
    }

    useCanvasGestures({ onTap: startStroke, onDragStart: startStroke, onDrag: extendStroke });
    useViewOverride('animationProgress', hasStrokes ? SCRATCHED_PROGRESS : 0);
    return null;
}

function ClearingFoil() {
    const shouldReduceMotion = useReducedMotion();
    const [startTimeMs] = useState(Date.now);
    // An object, so that a frame with an unchanged fraction still schedules the next one.
    const [progress, setProgress] = useState({ fraction: shouldReduceMotion ? 1 : 0 });

    useEffect(() => {
        if (progress.fraction === 1) {
            return undefined;
        }
        const frameId = requestAnimationFrame(() =>
            setProgress({ fraction: Math.min((Date.now() - startTimeMs) / CLEARING_DURATION_MS, 1) }),
        );
        return () => cancelAnimationFrame(frameId);
    }, [progress, startTimeMs]);

    useViewOverride('animationProgress', SCRATCHED_PROGRESS + progress.fraction * (CLEARED_PROGRESS - SCRATCHED_PROGRESS));
    return null;
}

/** Holds the preview at the user's own scratches instead of looping it, and plays the clearing once. */
export default function ScratchOverlay() {
    const foilState = useEditorState(selectFoilState);

    return foilState === 'cleared' ? <ClearingFoil /> : <ScratchableFoil hasStrokes={foilState === 'scratched'} />;
}
