import { selectStripPhotoCount } from '~/editor/session/photoSelectors';
import { LEGACY_LOCALE } from '~/global/locale';

import { createItem, getDefaultOutputFormat, isPhotoBatchTool } from './items';
import { diffParams, omitParams, pickParams } from './params';

const LEGACY_TEXT_PARAMS = { locale: LEGACY_LOCALE, hasLegacyTypography: true };

/** Creates a new document with one item. `params` are set as if the user had set them. */
export function createDocument({ id, photos = [], params = {}, outputFormat = null }) {
    return { params, outputFormat, items: [{ id, photos, params: {} }] };
}

/** Creates the document that draws `creation` again. Its values that the user never set still follow a replaced photo. */
export function convertCreationToDocument(tool, { photos, params, explicitParamNames }, { id, outputFormat }) {
    const explicitParams = explicitParamNames
        ? pickParams(params, explicitParamNames)
        : diffParams(params, tool.createDefaultParams({ photos }));
    return {
        params: explicitParams,
        outputFormat: outputFormat === getDefaultOutputFormat(tool, { photos, params }) ? null : outputFormat,
        items: [{ id, photos, params: {}, defaultParams: params }],
    };
}

function isItemIncomplete(tool, item) {
    return selectStripPhotoCount(item) < tool.photoCount.min;
}

/** Returns the `{ minCount, maxCount }` of photos to pick before `document` can open, or null when it has enough. */
export function getMissingPhotoRange(tool, { items }) {
    const incompleteItems = items.filter(item => isItemIncomplete(tool, item));
    if (incompleteItems.length === 0) {
        return null;
    }
    if (isPhotoBatchTool(tool)) {
        return { minCount: 1, maxCount: tool.maxItemCount - items.length + incompleteItems.length };
    }
    const photoCount = selectStripPhotoCount(incompleteItems[0]);
    return { minCount: tool.photoCount.min - photoCount, maxCount: tool.photoCount.max - photoCount };
}

/** Returns `document` without its items that lack a photo. */
export function removeIncompleteItems(tool, document) {
    return { ...document, items: document.items.filter(item => !isItemIncomplete(tool, item)) };
}

/** Gives `photos` to the items that lack them. In a batch each takes one, in order, and any further photo adds an item. */
export function addMissingPhotos(tool, document, photos, createId) {
    if (!isPhotoBatchTool(tool)) {
        return { ...document, items: document.items.map(item => ({ ...item, photos: [...photos, ...item.photos] })) };
    }
    const remainingPhotos = [...photos];
    const filledItems = document.items.map(item =>
        isItemIncomplete(tool, item) ? { id: item.id, params: item.params, photos: remainingPhotos.splice(0, 1) } : item,
    );
    const addedItems = remainingPhotos.map(photo => ({ id: createId(), params: {}, photos: [photo] }));
    return removeIncompleteItems(tool, { ...document, items: [...filledItems, ...addedItems] });
}

/** Completes a new or stored document for the tool as it is now, which can have more parameters than when it was stored. */
export function openDocument(tool, { params, outputFormat, items: [storedFirstItem, ...otherItems] }) {
    function openItem(storedItem, siblingItem) {
        const item = { ...storedItem, params: { ...pickParams(params, tool.itemParamNames), ...storedItem.params } };
        if (!item.defaultParams) {
            return createItem(tool, item, siblingItem);
        }
        const currentDefaults = tool.createDefaultParams({ photos: item.photos });
        const legacyParams = { ...(!item.defaultParams.locale && LEGACY_TEXT_PARAMS), ...tool.legacyParams };
        return { ...item, defaultParams: { ...currentDefaults, ...legacyParams, ...item.defaultParams } };
    }

    const firstItem = openItem(storedFirstItem);
    return {
        params: omitParams(params, tool.itemParamNames),
        outputFormat: tool.outputFormats.includes(outputFormat) ? outputFormat : null,
        items: [firstItem, ...otherItems.map(item => openItem(item, firstItem))],
    };
}
