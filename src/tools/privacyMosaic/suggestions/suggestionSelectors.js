import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { getOverlapShare, getRectCenter, listCorners } from '~/graphics/geometry';

import { getPointBounds } from '../regions';

export const FIND_TAB_ID = 'find';

// The part of a head that holds its eyes, nose and mouth. An oval that was adjusted a little still covers it.
const FEATURES_RECT = { x: 0.28, y: 0.38, width: 0.44, height: 0.4 };
const MIN_COVERED_SHARE = 0.99;

function isInOval(bounds, point) {
    const center = getRectCenter(bounds);
    return Math.hypot((point.x - center.x) / bounds.width, (point.y - center.y) / bounds.height) <= 0.5;
}

function isCoveredBy(region, suggestion) {
    const [bounds, suggestionBounds] = [getPointBounds(region), getPointBounds(suggestion)];
    const rect = suggestion.isTextLine ? suggestionBounds : mapRect(createRectTransform(suggestionBounds), FEATURES_RECT);
    if (region.shape === 'oval') {
        return listCorners(rect).every(corner => isInOval(bounds, corner));
    }
    return region.shape === 'rectangle' && getOverlapShare(rect, bounds) >= MIN_COVERED_SHARE;
}

// Memoised, so that a frame of a drag compares only the region that it changes.
const listCoveredBy = weakMapMemoize((region, suggestions) =>
    suggestions.filter(suggestion => isCoveredBy(region, suggestion)),
);

/** Returns those of `suggestions` that none of `regions` covers yet. */
export function listUncovered(suggestions, regions) {
    const coveredSuggestions = new Set(regions.flatMap(region => listCoveredBy(region, suggestions)));
    return suggestions.filter(suggestion => !coveredSuggestions.has(suggestion));
}

/** Returns the key in `toolView` of a search of `photo`. Its value becomes `{ regions, isComplete }` or `{ error }`. */
export function getSearchKey(kind, photo) {
    return `${kind}:${photo.fileName}`;
}

/** Returns the outcome of the search for `kind` in the photo on screen, or undefined while it has none. */
export function selectSearch({ photos, toolView }, kind) {
    return toolView[getSearchKey(kind, photos[0])];
}

/** Returns the suggestions that are outlined on the canvas. */
export const selectOpenSuggestions = createSelector(
    [
        state => (state.view.tabId ?? FIND_TAB_ID) === FIND_TAB_ID,
        state => state.params.regions,
        state => selectSearch(state, 'faces')?.regions,
        state => selectSearch(state, 'lines')?.regions,
    ],
    (isShown, regions, faces = [], lines = []) =>
        isShown ? [faces, lines].flatMap(suggestions => listUncovered(suggestions, regions)) : [],
);
