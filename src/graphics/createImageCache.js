const BYTES_PER_PIXEL = 4;

function getSizeBytes(image) {
    return image.width() * image.height() * BYTES_PER_PIXEL;
}

/** Creates a least-recently-used cache that owns its SkImages. It evicts only on request, so never during a draw. */
export function createImageCache() {
    // A Map iterates in insertion order, so its first entry is the least recently used.
    const imagesByKey = new Map();
    const usedKeys = new Set();
    let totalSizeBytes = 0;

    function markUsed(key, image) {
        imagesByKey.delete(key);
        imagesByKey.set(key, image);
        usedKeys.add(key);
        return image;
    }

    function getImage(key) {
        return imagesByKey.has(key) ? markUsed(key, imagesByKey.get(key)) : null;
    }

    function addImage(key, image) {
        totalSizeBytes += getSizeBytes(image);
        return markUsed(key, image);
    }

    /** Evicts down to `maxSizeBytes`, but keeps every image used since the last call: the next frame needs those. */
    function evictImages(maxSizeBytes) {
        for (const [key, image] of imagesByKey) {
            if (totalSizeBytes > maxSizeBytes && !usedKeys.has(key)) {
                totalSizeBytes -= getSizeBytes(image);
                imagesByKey.delete(key);
                image.dispose();
            }
        }
        usedKeys.clear();
    }

    function dispose() {
        usedKeys.clear();
        evictImages(0);
    }

    return { getImage, addImage, evictImages, dispose };
}
