import { getBoundingRect, getLongEdge, listCorners } from '~/graphics/geometry';
import { getImageSize } from '~/graphics/images';

import { findHeads } from './findHeads';

const MIN_CANDIDATE_LOGIT = -0.3;
// Beside a head of this share of the photo's width, one view of the whole photo finds every other prominent head.
const MIN_LARGE_HEAD_WIDTH = 0.25;
const QUARTER_TILE_EDGE_RATIO = 0.56;
// Smaller heads are part of the background.
const MIN_HEAD_WIDTH_RATIO = 0.4;

function clampToPhoto({ x, y }) {
    return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** Resolves with the rectangle around the prominent heads in `image`, in fractions of it, or with null if there are none. */
export async function findFaceSubject(faceModel, image) {
    function searchHeads(tileEdgeRatio) {
        const minTileEdgePx = tileEdgeRatio * getLongEdge(getImageSize(image));
        return findHeads(faceModel, image, { minTileEdgePx, minCandidateLogit: MIN_CANDIDATE_LOGIT });
    }

    // The first preview waits for this, so a landscape or a portrait gets one run of the model, and only a group gets more.
    const coarseHeads = await searchHeads(1);
    const isGroup = coarseHeads.length > 0 && coarseHeads.every(head => head.width < MIN_LARGE_HEAD_WIDTH);
    const heads = isGroup ? await searchHeads(QUARTER_TILE_EDGE_RATIO) : coarseHeads;
    const minWidth = MIN_HEAD_WIDTH_RATIO * Math.max(...heads.map(head => head.width));
    const corners = heads.filter(head => head.width >= minWidth).flatMap(listCorners);
    return corners.length > 0 ? getBoundingRect(corners.map(clampToPhoto)) : null;
}
