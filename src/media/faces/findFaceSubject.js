import { getBoundingRect, getLongEdge, listCorners } from '~/graphics/geometry';
import { getImageSize } from '~/graphics/images';

import { findHeads } from './findHeads';

// The whole photo and its quarters, and no doubtful faces, keep the search to about five runs of the model.
const MIN_TILE_EDGE_RATIO = 0.56;
const MIN_CANDIDATE_LOGIT = 0.4;
// Smaller heads belong to passers-by.
const MIN_HEAD_WIDTH_RATIO = 0.4;

function clampToPhoto({ x, y }) {
    return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** Resolves with the rectangle around the prominent heads in `image`, in fractions of it, or with null if there are none. */
export async function findFaceSubject(faceModel, image) {
    const minTileEdgePx = MIN_TILE_EDGE_RATIO * getLongEdge(getImageSize(image));
    const heads = await findHeads(faceModel, image, { minTileEdgePx, minCandidateLogit: MIN_CANDIDATE_LOGIT });
    const minWidth = MIN_HEAD_WIDTH_RATIO * Math.max(...heads.map(head => head.width));
    const corners = heads.filter(head => head.width >= minWidth).flatMap(listCorners);
    return corners.length > 0 ? getBoundingRect(corners.map(clampToPhoto)) : null;
}
