import { useState } from 'react';
import { clamp, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import PanButtons from '~/components/zoom/PanButtons';
import { getContentRect, INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';

// A pinch renders the buttons again only at each of these steps.
const SCALE_STEP = 0.25;

/** Pans a Zoomable without a drag. Its image has the proportions of `size`, and fits `bounds` at `sharedScale` 1. */
export default function ImagePanButtons({ zoomableRef, sharedScale, size, bounds }) {
    const [roundedScale, setRoundedScale] = useState(1);
    const getCenteredRect = scale => getContentRect({ contentSize: size, bounds }, { ...INITIAL_ZOOM, scale });

    useAnimatedReaction(
        () => Math.floor(sharedScale.get() / SCALE_STEP) * SCALE_STEP,
        (scale, previousScale) => {
            if (scale !== previousScale) {
                scheduleOnRN(setRoundedScale, scale);
            }
        },
    );

    // Zoomable can only zoom about a point, and adds the offset of earlier drags unless it is reset.
    function panImage(offset) {
        const { container, transformations } = zoomableRef.current.getInfo();
        const { scale, translateX, translateY } = transformations;
        const { width, height } = getCenteredRect(scale);

        function getFocalOffset(translation, overflow) {
            const maxTranslation = Math.max(0, overflow / 2);
            return -clamp(translation, -maxTranslation, maxTranslation) / (scale - 1);
        }

        zoomableRef.current.reset();
        zoomableRef.current.zoom({
            scale,
            x: container.center.x + getFocalOffset(translateX + offset.x, width - bounds.width),
            y: container.center.y + getFocalOffset(translateY + offset.y, height - bounds.height),
        });
    }

    return <PanButtons bounds={bounds} contentRect={getCenteredRect(roundedScale)} onPan={panImage} />;
}
