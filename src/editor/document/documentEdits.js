import { removeCrop } from '~/graphics/photoTransform';

import { createItem, createItemDefaults, getChangedDefaults, resolveItem } from './items';
import { areValuesEqual, omitParams, pickParams } from './params';

// The export sheet sets these for the whole batch, as it does the format.
const EXPORT_PARAM_NAMES = ['isPrintShop'];

// Each edit returns a new document, or the same one when nothing changes.

function mapItems(document, getNextItem) {
    return { ...document, items: document.items.map(getNextItem) };
}

function updateItem(document, itemIndex, fields) {
    return mapItems(document, (item, index) => (index === itemIndex ? { ...item, ...fields } : item));
}

function hasEffect(tool, document, items, changes) {
    return items.some(item => {
        const { params } = resolveItem(tool, document, item);
        return Object.keys(changes).some(name => changes[name] !== params[name]);
    });
}

/** Sets parameters: the tool's `itemParamNames` for one item, and the others for all, unless that item is detached. */
export function setParams(tool, document, itemIndex, changes) {
    const item = document.items[itemIndex];
    const itemChanges = item.isDetached ? omitParams(changes, EXPORT_PARAM_NAMES) : pickParams(changes, tool.itemParamNames);
    const sharedChanges = omitParams(changes, Object.keys(itemChanges));

    if (!hasEffect(tool, document, [item], changes) && !hasEffect(tool, document, document.items, sharedChanges)) {
        return document;
    }
    return {
        ...updateItem(document, itemIndex, { params: { ...item.params, ...itemChanges } }),
        params: { ...document.params, ...sharedChanges },
    };
}

/** Sets values that were read from an item's photo. They become its defaults, so they follow a replaced photo. */
export function setDefaultParams(document, itemIndex, changes) {
    const { params, defaultParams } = document.items[itemIndex];
    const names = Object.keys(changes);
    const fields = { params: omitParams(params, names), defaultParams: { ...defaultParams, ...changes } };
    return { ...updateItem(document, itemIndex, fields), params: omitParams(document.params, names) };
}

/** Sets the photos of an item, or of all if the tool shares them, and updates the defaults that depend on them. */
export function setPhotos(tool, document, itemIndex, photos) {
    const hasOtherPhotos = document.items.length > 1 && !tool.hasSharedPhotos;
    const changedDefaults = omitParams(
        getChangedDefaults(tool, document.items[itemIndex].photos, photos),
        hasOtherPhotos ? tool.uniformParamNames : [],
    );
    return mapItems(document, (item, index) =>
        index === itemIndex || tool.hasSharedPhotos
            ? { ...item, photos, defaultParams: { ...item.defaultParams, ...changedDefaults } }
            : item,
    );
}

/** Sets the output format of every item. */
export function setOutputFormat(tool, document, outputFormat) {
    const isUnchanged = document.items.every(item => resolveItem(tool, document, item).outputFormat === outputFormat);
    return isUnchanged ? document : { ...document, outputFormat };
}

/** Detaches an item, so that its edits affect no other, or gives it the shared parameters again. */
export function setItemDetached(tool, document, itemIndex, isDetached) {
    return updateItem(document, itemIndex, {
        isDetached,
        params: pickParams(document.items[itemIndex].params, tool.itemParamNames),
    });
}

/** Replaces `deleteCount` items from `startIndex` by `addedItems`, each `{ id, photos, params }`. */
export function spliceItems(tool, document, { startIndex, deleteCount, addedItems }) {
    const [firstItem] = document.items;
    const items = [...document.items];
    const { maxItemCount = 1 } = tool;

    items.splice(
        startIndex,
        deleteCount,
        ...addedItems.map(item => createItem(tool, { photos: firstItem.photos, ...item }, firstItem)),
    );
    if (items.length < 1 || items.length > maxItemCount) {
        throw new RangeError(`items.length ${items.length} is outside 1 to maxItemCount ${maxItemCount}`);
    }
    return { ...document, items };
}

/** Moves a photo. Each keeps its `originalIndex`, which Reset restores. */
export function movePhoto(photos, fromIndex, toIndex) {
    const movedPhotos = photos.map((photo, originalIndex) => ({ originalIndex, ...photo }));
    movedPhotos.splice(toIndex, 0, ...movedPhotos.splice(fromIndex, 1));
    return movedPhotos;
}

function resetPhotos(photos) {
    return photos
        .map((photo, originalIndex) => ({ originalIndex, ...photo }))
        .sort((first, second) => first.originalIndex - second.originalIndex)
        .map(({ originalIndex, ...photo }) => removeCrop(photo));
}

function recomputeDefaults(tool, document, { defaultParams }, photos) {
    const uniformParams = document.items.length > 1 ? pickParams(defaultParams, tool.uniformParamNames) : {};
    return { ...createItemDefaults(tool, photos), ...uniformParams };
}

/** Returns an item to the tool's defaults. The other items keep their own parameters and crops. */
export function resetItem(tool, document, itemIndex) {
    const item = document.items[itemIndex];
    const photos = resetPhotos(item.photos);
    const nextDocument = updateItem(setPhotos(tool, document, itemIndex, photos), itemIndex, {
        params: {},
        defaultParams: recomputeDefaults(tool, document, item, photos),
    });
    return item.isDetached ? nextDocument : { ...nextDocument, params: {}, outputFormat: null };
}

/** Returns whether `resetItem` has anything to revert. */
export function isItemEdited(tool, document, itemIndex) {
    const item = document.items[itemIndex];
    const hasSharedEdits = document.outputFormat !== null || Object.keys(document.params).length > 0;
    return (
        (hasSharedEdits && !item.isDetached) ||
        Object.keys(item.params).length > 0 ||
        item.photos.some(photo => photo.crop || 'originalIndex' in photo) ||
        Object.entries(recomputeDefaults(tool, document, item, item.photos)).some(
            ([name, value]) => !areValuesEqual(value, item.defaultParams[name]),
        )
    );
}
