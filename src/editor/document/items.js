import { getAppLocale } from '~/global/locale';

import { diffParams, omitParams, pickParams } from './params';

/*
 * A document is { params, outputFormat, items }, and each item, { id, photos, params, defaultParams, isDetached }, becomes
 * the creation with its `id`. Both `params` hold only what the user has set: the document's for every item, and an item's
 * for itself. `defaultParams` holds the values that apply until then. `isBatchChecked` marks an item that an interrupted
 * export has left.
 */

export const MAX_BATCH_PHOTO_COUNT = 30;

/** Returns whether `tool` makes one item of each photo that is picked. */
export function isPhotoBatchTool({ maxItemCount, hasSharedPhotos }) {
    return maxItemCount > 1 && !hasSharedPhotos;
}

/** Returns how many photos a new document in `tool` can start with. */
export function getMaxPhotoCount(tool) {
    return isPhotoBatchTool(tool) ? tool.maxItemCount : tool.photoCount.max;
}

/** Returns the format of an artwork until the user chooses one. */
export function getDefaultOutputFormat(tool, { photos, params }) {
    return tool.getDefaultOutputFormat?.({ photos, params }) ?? tool.outputFormats[0];
}

/** Returns the `{ id, photos, params, explicitParamNames, outputFormat }` with which an item of `document` is drawn. */
export function resolveItem(tool, document, { id, photos, params: itemParams, defaultParams, isBatchChecked }) {
    const explicitParams = { ...document.params, ...itemParams };
    const params = { ...defaultParams, ...explicitParams };
    return {
        id,
        photos,
        params,
        isBatchChecked,
        explicitParamNames: Object.keys(explicitParams),
        outputFormat: document.outputFormat ?? getDefaultOutputFormat(tool, { photos, params }),
    };
}

/** Returns the defaults that differ between two sets of photos. One that no photo affects, such as today, is not among them. */
export function getChangedDefaults(tool, previousPhotos, photos) {
    return diffParams(tool.createDefaultParams({ photos }), tool.createDefaultParams({ photos: previousPhotos }));
}

/** Returns the defaults of a new document: the tool's, and the `locale` in which its printed words and dates are drawn. */
export function createItemDefaults(tool, photos) {
    return { locale: getAppLocale(), ...tool.createDefaultParams({ photos }) };
}

/** Creates an item. It takes the shared defaults of `siblingItem`, if given, except where its own photos change them. */
export function createItem(tool, { id, photos, params = {} }, siblingItem) {
    const defaultParams = createItemDefaults(tool, photos);
    if (siblingItem) {
        const ownDefaults = omitParams(getChangedDefaults(tool, siblingItem.photos, photos), tool.uniformParamNames);
        Object.assign(defaultParams, omitParams(siblingItem.defaultParams, tool.itemParamNames), ownDefaults);
    }
    return { id, photos, params: pickParams(params, tool.itemParamNames), defaultParams };
}
