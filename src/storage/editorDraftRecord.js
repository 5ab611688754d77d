import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import { createRecordSchema, PHOTO_SCHEMA, TIMESTAMP_SCHEMA } from './schemas';

const PARAMS_SCHEMA = v.object({});
const ITEM_SCHEMA = v.object({
    id: v.string(),
    photos: v.array(PHOTO_SCHEMA),
    params: PARAMS_SCHEMA,
    defaultParams: PARAMS_SCHEMA,
});

// Version 1 held one artwork, in which null stood for a value that the user had not set, and only a mosaic had regions.
function convertToDocument({ creationId, photos, params, ...draft }) {
    const explicitParams = Object.fromEntries(Object.entries(params).filter(([, value]) => value !== null));
    const items = [{ id: creationId, photos, params: {}, defaultParams: {} }];
    return { ...draft, document: { params: explicitParams, outputFormat: null, items }, isSensitive: 'regions' in params };
}

/**
 * An edit that has not been exported. Its `id` is the tool's id for a new document, or the id of the creation that is
 * edited again. An item's `id` is the id that its export gets, so an existing creation with that id marks it as finished.
 * A draft that `isSensitive` is deleted at `expiresAt`.
 */
export const EDITOR_DRAFT_RECORD = {
    kind: 'unfinishedWork',
    schema: createRecordSchema({
        document: v.object({
            params: PARAMS_SCHEMA,
            outputFormat: v.nullable(v.string()),
            items: v.tupleWithRest([ITEM_SCHEMA], v.partial(ITEM_SCHEMA, ['photos'])),
        }),
        sharedDefaultNames: v.optional(v.array(v.string())),
        pageIndex: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
        isSensitive: v.optional(v.boolean()),
        expiresAt: v.optional(TIMESTAMP_SCHEMA),
        updatedAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [convertToDocument],
};

function mapLaterItems(draft, convertItem) {
    const [firstItem, ...laterItems] = draft.document.items;
    const items = [firstItem, ...laterItems.map(item => convertItem(item, firstItem))];
    return { ...draft, document: { ...draft.document, items } };
}

/** Returns `draft` as it is stored: later items omit the first item's photos, and the defaults that all items share. */
export function compactDraft(draft) {
    const { items } = draft.document;
    const sharedDefaultNames = Object.keys(items[0].defaultParams).filter(name =>
        items.every(item => item.defaultParams[name] === items[0].defaultParams[name]),
    );
    return mapLaterItems({ ...draft, sharedDefaultNames }, (item, firstItem) => {
        const ownEntries = Object.entries(item.defaultParams).filter(([name]) => !sharedDefaultNames.includes(name));
        const photos = shallowEqual(item.photos, firstItem.photos) ? undefined : item.photos;
        return { ...item, photos, defaultParams: Object.fromEntries(ownEntries) };
    });
}

/** The inverse of compactDraft. */
export function expandDraft({ sharedDefaultNames = [], ...draft }) {
    return mapLaterItems(draft, (item, firstItem) => {
        const sharedEntries = sharedDefaultNames.map(name => [name, firstItem.defaultParams[name]]);
        const defaultParams = { ...Object.fromEntries(sharedEntries), ...item.defaultParams };
        return { ...item, photos: item.photos ?? firstItem.photos, defaultParams };
    });
}

/** Returns the photos of every item of `document`. */
export function listDocumentPhotos({ items }) {
    return items.flatMap(item => item.photos);
}

/** Returns the distinct names of the files of `photos`. */
export function listPhotoFileNames(photos) {
    return [...new Set(photos.flatMap(photo => [photo.fileName, photo.previewFileName]))];
}
