import { createSelector } from '@reduxjs/toolkit';

import { getRevealLayout } from './revealLayout';
import { isFoilCleared } from './scratches';

/** Returns 'covered', 'scratched' or 'cleared' for the state of an editor session. */
export const selectFoilState = createSelector(
    [state => state.params.strokes, state => state.photos[0]],
    (strokes, photo) => {
        if (strokes.length === 0) {
            return 'covered';
        }
        return isFoilCleared(strokes, getRevealLayout(photo)) ? 'cleared' : 'scratched';
    },
);
