import { SHADE } from '~/letters/artwork/materials';

/** Returns the boxShadow of an envelope or a page of `width` that lies on a table. */
export function getPaperShadow(width, spread = 0) {
    return `0 ${width / 45}px ${width / 16}px ${spread}px ${SHADE}42`;
}
