import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { extractPalette } from '~/color/palette';

const PALETTE_COLOR_COUNT = 5;
const DEFAULT_SIZE = { width: 96, height: 72 };

const imagesByFileName = new Map();

/**
 * Creates a photo with its `image` loaded. `getColor(x, y)` returns `[red, green, blue]` or `[red, green, blue, alpha]`
 * for a pixel; the other fields, such as `capturedOn`, replace the photo's own.
 */
export function createTestPhoto({ width = DEFAULT_SIZE.width, height = DEFAULT_SIZE.height, getColor, ...fields }) {
    const data = new Uint8Array(width * height * 4).fill(255);
    for (let index = 0; index < width * height; index++) {
        const color = getColor(index % width, Math.floor(index / width));
        for (let channel = 0; channel < color.length; channel++) {
            data[index * 4 + channel] = color[channel];
        }
    }
    const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const photo = {
        fileName: `photo-${imagesByFileName.size}.png`,
        previewFileName: `photo-${imagesByFileName.size}-preview.png`,
        width,
        height,
        capturedOn: null,
        palette: extractPalette(data, PALETTE_COLOR_COUNT),
        image: Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(data), width * 4),
        ...fields,
    };
    imagesByFileName.set(photo.fileName, photo.image).set(photo.previewFileName, photo.image);
    return photo;
}

/** Creates a photo of one CSS `color`. */
export function createSolidPhoto({ color, ...options }) {
    const channels = Array.from(Skia.Color(color), value => Math.round(value * 255));
    return createTestPhoto({ ...options, getColor: () => channels });
}

/** Creates a grey photo. `getLevel(x, y)` returns a pixel's level, from 0 to 255. */
export function createGrayPhoto(size, getLevel) {
    return createTestPhoto({ ...size, getColor: (x, y) => Array(3).fill(getLevel(x, y)) });
}

/** Creates a photo whose red rises from left to right and whose green rises from top to bottom. */
export function createGradientPhoto(options) {
    const { width, height } = { ...DEFAULT_SIZE, ...options };
    return createTestPhoto({ ...options, getColor: (x, y) => [(255 * x) / width, (255 * y) / height, 128] });
}

function getSceneColor(x, y) {
    if (y > 0.8) {
        return [30, 44, 58];
    }
    if (y > 0.55 + 0.08 * Math.sin(x * 9)) {
        return [60 + 50 * x, 128, 62];
    }
    return Math.hypot(x - 0.7, y - 0.28) < 0.13 ? [244, 150, 48] : [110 + 180 * y, 170 + 100 * y, 232];
}

/** Creates a landscape with a sky gradient, an orange sun, green hills and a dark foreground. */
export function createScenePhoto(options) {
    const { width, height } = { ...DEFAULT_SIZE, ...options };
    return createTestPhoto({ ...options, getColor: (x, y) => getSceneColor(x / width, y / height) });
}

/** The `readFile` for these photos: resolves with the PNG bytes of a photo's `fileName` or `previewFileName`. */
export async function readPhotoFile(fileName) {
    return imagesByFileName.get(fileName).encodeToBytes();
}
