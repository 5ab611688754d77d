import { getChroma } from '~/color/tones';
import { getPhotoTint } from '~/graphics/photoColors';

const MIN_TINT_CHROMA = 0.04;

/** Returns the colour of a page. A photo that repeats uses its next vivid palette colour each time. */
export function getMonthTint({ photo, repeatIndex }) {
    const vividColors = photo.palette.map(({ hex }) => hex).filter(hex => getChroma(hex) >= MIN_TINT_CHROMA);
    const tints = [...new Set([getPhotoTint([photo]), ...vividColors])];
    return tints[repeatIndex % tints.length];
}
