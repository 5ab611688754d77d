import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { extractPalette } from '~/color/palette';
import { logError } from '~/global/logger';
import { createRect, limitSize } from '~/graphics/geometry';
import { convertToSrgb, decodeImage, encodeImage, getImageSize, readImagePixels, resizeImage } from '~/graphics/images';
import { MAX_PHOTO_EDGE_PX, OUTPUT_FORMATS, PREVIEW_PHOTO_EDGE_PX } from '~/graphics/outputFormats';
import { renderImage } from '~/graphics/passes';
import { runInResourceScope } from '~/graphics/resourceScope';
import { drawImage } from '~/graphics/shaders';

import { assertPhotoSize, createDecodeError, readPhotoHeader } from './photoHeader';

const PALETTE_COLOR_COUNT = 5;
const PALETTE_SAMPLE_EDGE_PX = 160;

function decodeSourceImage(bytes, header) {
    try {
        return decodeImage(bytes);
    } catch (error) {
        throw createDecodeError(header, error);
    }
}

function renderOnWhite(image, size) {
    return renderImage(size, canvas => {
        canvas.clear(Skia.Color('white'));
        drawImage(canvas, image, createRect(size));
    });
}

// Nearest-neighbour sampling keeps the photo's own colours, where averaging would turn a small red subject pink.
function extractImagePalette(image) {
    const size = getImageSize(image);
    const sampleSize = limitSize(size, PALETTE_SAMPLE_EDGE_PX);
    const sample = renderImage(sampleSize, canvas =>
        canvas.drawImageRectOptions(image, createRect(size), createRect(sampleSize), FilterMode.Nearest, MipmapMode.None),
    );
    return extractPalette(readImagePixels(sample).data, PALETTE_COLOR_COUNT);
}

function normalizePhoto(sourceBytes) {
    const header = readPhotoHeader(sourceBytes);
    // A screenshot stays lossless, so that its text keeps its edges.
    const format = ['png', 'gif'].includes(header?.type) ? 'png' : 'jpeg';

    return runInResourceScope(() => {
        const sourceImage = convertToSrgb(decodeSourceImage(sourceBytes, header));
        const size = limitSize(getImageSize(sourceImage), MAX_PHOTO_EDGE_PX);
        const image = renderOnWhite(sourceImage, size);
        const previewImage = resizeImage(image, PREVIEW_PHOTO_EDGE_PX);
        const bytes = encodeImage(image, format);
        const previewBytes = previewImage === image ? bytes : encodeImage(previewImage, format);
        return { size, format, bytes, previewBytes, palette: extractImagePalette(previewImage) };
    });
}

async function savePhotoFiles({ cacheStore, crypto }, { format, bytes, previewBytes }) {
    const baseName = `photo-${crypto.createUuid()}`;
    const fileName = `${baseName}.${OUTPUT_FORMATS[format].extension}`;
    const previewFileName = `${baseName}-preview.${OUTPUT_FORMATS[format].extension}`;

    await cacheStore.saveFile(fileName, bytes);
    try {
        await cacheStore.saveFile(previewFileName, previewBytes);
    } catch (error) {
        await cacheStore.deleteFile(fileName);
        throw error;
    }
    return { fileName, previewFileName };
}

/**
 * Turns a picked asset into a photo whose two files are in `cacheStore`: upright, sRGB, opaque, at most MAX_PHOTO_EDGE_PX
 * long and without metadata. It releases the asset, also after a failure, which getPhotoErrorMessage explains.
 */
export async function importPhoto(services, asset) {
    try {
        assertPhotoSize(asset);
        const { bytes } = await services.photoDecoder.decodePhoto(asset, { maxEdgePx: MAX_PHOTO_EDGE_PX });
        const photo = normalizePhoto(bytes);
        const fileNames = await savePhotoFiles(services, photo);
        return { ...fileNames, ...photo.size, capturedOn: asset.capturedOn ?? null, palette: photo.palette };
    } finally {
        await services.mediaPicker.releaseAsset(asset).catch(error => logError('releaseAsset', error));
    }
}
