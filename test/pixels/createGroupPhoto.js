import { containsPoint } from '~/graphics/geometry';

import { FACE_COLOR } from '../services/createFakeFaceModel';
import { createTestPhoto } from './photoFactories';

/** Creates a grainy photo of `size` in which the fake face model finds the squares `faceRects`. */
export function createGroupPhoto(size, faceRects) {
    const rectsByRow = Array.from({ length: size.height }, (_, y) =>
        faceRects.filter(rect => containsPoint(rect, { x: rect.x, y })),
    );
    const isFace = (x, y) => rectsByRow[y].some(rect => containsPoint(rect, { x, y }));
    return createTestPhoto({ ...size, getColor: (x, y) => (isFace(x, y) ? FACE_COLOR : [90, 120 + ((x + y) % 23), 80]) });
}
