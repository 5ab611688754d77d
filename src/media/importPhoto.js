import { extractPalette } from '~/color/palette';
import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { getLongEdge } from '~/graphics/geometry';
import { getGraphicsService } from '~/graphics/graphicsService';
import {
    convertToSrgb,
    decodeImage,
    encodeImage,
    getImageSize,
    rasterizeImage,
    readImagePixels,
    resizeImage,
    samplePixels,
} from '~/graphics/images';
import { releaseImportedImages, retainImportedImages } from '~/graphics/importedImages';
import { MAX_PHOTO_EDGE_PX, OUTPUT_FORMATS, PREVIEW_PHOTO_EDGE_PX } from '~/graphics/outputFormats';
import { runInResourceScope, untrackResource } from '~/graphics/resourceScope';

import { findFaceSubject } from './faces/findFaceSubject';
import { findSubject, SUBJECT_SAMPLE_EDGE_PX } from './findSubject';
import { stripJpegMetadata } from './jpeg/stripJpegMetadata';
import { ALPHA_IMAGE_TYPES, assertPhotoSize, createDecodeError, readPhotoHeader } from './photoHeader';

const PALETTE_COLOR_COUNT = 5;
const PALETTE_SAMPLE_EDGE_PX = 160;

function decodeSourceImage(bytes, header) {
    // The size limits relied on the header, so a file of any type that understates its size is not decoded.
    const maxPixelCount = Math.max(MAX_PHOTO_EDGE_PX ** 2, header ? header.width * header.height : 0);
    try {
        return decodeImage(bytes, { maxPixelCount });
    } catch (error) {
        throw createDecodeError(header, error);
    }
}

// A source is the full-size file's `bytes`, `format` and `hasColorProfile`, its raster `image`, and that image in sRGB.

// A JPEG keeps its compressed data: encoding it again would take longer than the rest of the import, and lose detail.
function copyJpegSource(sourceBytes, header) {
    const { bytes, hasColorProfile } = stripJpegMetadata(sourceBytes);
    const image = decodeSourceImage(bytes, header);
    return { bytes, format: 'jpeg', hasColorProfile, image, srgbImage: hasColorProfile ? convertToSrgb(image) : image };
}

function transcodeSource(sourceBytes, header, { shouldKeepTransparency }) {
    const backgroundColor = shouldKeepTransparency ? 'transparent' : 'white';
    const format = ALPHA_IMAGE_TYPES.includes(header?.type) ? 'png' : 'jpeg';
    const srgbImage = resizeImage(convertToSrgb(decodeSourceImage(sourceBytes, header), backgroundColor), MAX_PHOTO_EDGE_PX);
    const image = rasterizeImage(srgbImage);
    return { bytes: encodeImage(image, format), format, hasColorProfile: false, image, srgbImage };
}

function normalizePhoto(sourceBytes, options) {
    const header = readPhotoHeader(sourceBytes);
    const createSource =
        header?.type === 'jpg' && getLongEdge(header) <= MAX_PHOTO_EDGE_PX ? copyJpegSource : transcodeSource;

    return runInResourceScope(() => {
        const { bytes, format, hasColorProfile, image, srgbImage } = createSource(sourceBytes, header, options);
        const scaledImage = resizeImage(srgbImage, PREVIEW_PHOTO_EDGE_PX);
        const previewImage = rasterizeImage(scaledImage);
        const isSameFile = scaledImage === srgbImage && !hasColorProfile;
        const palette = extractPalette(samplePixels(scaledImage, PALETTE_SAMPLE_EDGE_PX).data, PALETTE_COLOR_COUNT);
        return {
            fields: { ...getImageSize(image), hasColorProfile, palette },
            files: { format, bytes, previewBytes: isSameFile ? bytes : encodeImage(previewImage, format) },
            images: { image: untrackResource(image), previewImage: untrackResource(previewImage) },
        };
    });
}

async function findPhotoSubject({ faceModel }, image) {
    const sample = runInResourceScope(() => readImagePixels(resizeImage(image, SUBJECT_SAMPLE_EDGE_PX)));
    const faceSubject = await findFaceSubject(faceModel, image).catch(error => logError('findFaceSubject', error));
    return faceSubject ?? findSubject(sample);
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

/** Normalises an asset's decoded `bytes`, writes the photo's two files to `cacheStore` and resolves with the photo. */
export async function storePhoto(services, bytes, { capturedOn = null, shouldFindSubject = true, ...options }) {
    await getGraphicsService().waitUntilGpuAvailable();
    releaseImportedImages();
    const { fields, files, images } = normalizePhoto(bytes, options);
    try {
        const subject = shouldFindSubject ? await findPhotoSubject(services, images.previewImage) : null;
        const photo = { ...(await savePhotoFiles(services, files)), ...fields, capturedOn, subject };
        retainImportedImages(photo, images);
        return photo;
    } catch (error) {
        Object.values(images).forEach(image => image.dispose());
        throw error;
    }
}

/** Checks the size of a picked asset, runs `task` and releases the asset, also after a failure. */
export async function runWithAsset({ mediaPicker }, asset, task) {
    try {
        if (asset.isUnavailable) {
            throw new AppError('photo-unavailable', 'the system delivered no file for the asset');
        }
        assertPhotoSize(asset);
        return await task();
    } finally {
        await mediaPicker.releaseAsset(asset).catch(error => logError('releaseAsset', error));
    }
}

/**
 * Turns a picked asset into a photo whose two files are in `cacheStore`. They decode upright, at most MAX_PHOTO_EDGE_PX
 * long, and over white unless `shouldKeepTransparency`. They hold no metadata, and are sRGB, except for the full-size file of
 * a photo with `hasColorProfile`. getPhotoErrorMessage explains a failure.
 */
export function importPhoto(services, asset, { shouldKeepTransparency = false } = {}) {
    return runWithAsset(services, asset, async () => {
        const capturedOn = asset.capturedOn ?? (await services.photoDecoder.readHeader(asset))?.capturedOn;
        const { bytes } = await services.photoDecoder.decodePhoto(asset, { maxEdgePx: MAX_PHOTO_EDGE_PX });
        return storePhoto(services, bytes, { capturedOn, shouldKeepTransparency });
    });
}
