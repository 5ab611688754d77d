// The pixels of the latest imported photo, by file name, so that its first preview and its export decode neither file.
// They take up to 64 MiB, so no other photo is decoded while they are here.
const imagesByFileName = new Map();

/** Disposes the images that have not been taken. */
export function releaseImportedImages() {
    imagesByFileName.forEach(image => image.dispose());
    imagesByFileName.clear();
}

/** Takes ownership of the raster images of the two files of `photo`. */
export function retainImportedImages(photo, { image, previewImage }) {
    releaseImportedImages();
    imagesByFileName.set(photo.fileName, image).set(photo.previewFileName, previewImage);
}

/**
 * Returns the retained image of `fileName`, a file of `photo`, or undefined. The caller disposes it. The images of another
 * photo are released.
 */
export function takeImportedImage(photo, fileName) {
    if (!imagesByFileName.has(photo.fileName)) {
        releaseImportedImages();
    }
    const image = imagesByFileName.get(fileName);
    imagesByFileName.delete(fileName);
    return image;
}
