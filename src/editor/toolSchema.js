import * as v from 'valibot';

import { OUTPUT_FORMATS } from '~/graphics/outputFormats';

import { isPhotoBatchTool } from './document/items';

const COUNT_SCHEMA = v.pipe(v.number(), v.integer(), v.minValue(0));
const FORMAT_SCHEMA = v.picklist(Object.keys(OUTPUT_FORMATS));
const OPTIONAL_FUNCTION_SCHEMA = v.optional(v.function());
// A `msg` descriptor, or a string that is the same in every language.
const TEXT_SCHEMA = v.union([v.looseObject({ id: v.string() }), v.string()]);

// A style's other fields belong to its tool's draw code.
const STYLE_SCHEMA = v.looseObject({ id: v.string(), title: TEXT_SCHEMA, isPro: v.optional(v.boolean()) });
const TEXT_FIELD_SCHEMA = v.strictObject({
    label: TEXT_SCHEMA,
    maxLength: COUNT_SCHEMA,
    isRequired: v.optional(v.boolean()),
});

// An optional function whose arguments are not given here receives `{ photos, params, outputFormat, pageIndex, screenSize }`.
const TOOL_SCHEMA = v.strictObject({
    id: v.string(),
    title: TEXT_SCHEMA,
    groupId: v.string(),
    isPro: v.boolean(),
    // With a `min` of 0, the editor opens without the picker.
    photoCount: v.pipe(
        v.strictObject({ min: COUNT_SCHEMA, max: COUNT_SCHEMA }),
        v.check(({ min, max }) => min <= max, 'min exceeds max'),
    ),
    outputFormats: v.pipe(v.array(FORMAT_SCHEMA), v.nonEmpty()),
    createDefaultParams: v.function(),
    getOutputSize: v.function(),
    drawArtwork: v.function(),
    Controls: v.function(),

    // The chosen one is `params.styleId`.
    styles: v.optional(v.pipe(v.array(STYLE_SCHEMA), v.nonEmpty())),
    // By parameter name. `maxLength` counts graphemes, and a violation blocks the export.
    textFields: v.optional(v.record(v.string(), TEXT_FIELD_SCHEMA)),
    // The export sheet's name for each of `outputFormats`.
    formatTitles: v.optional(v.record(FORMAT_SCHEMA, TEXT_SCHEMA)),
    // The `animationProgress` at which a still is drawn.
    posterProgress: v.optional(v.number()),
    // Photos are imported for redaction, the creation keeps none, and Edit again starts from the output.
    shouldDiscardSources: v.optional(v.boolean()),
    // Above 1, each picked photo becomes an item, and the editor shows a filmstrip.
    maxItemCount: v.optional(COUNT_SCHEMA),
    // The parameters that each item has for itself. A detached item has all of them.
    itemParamNames: v.optional(v.array(v.string())),
    // The parameters that a new document takes from the last export, if the user set them.
    persistedParamNames: v.optional(v.array(v.string())),
    // Values for the parameters that a stored creation or draft lacks, so that it draws as before.
    legacyParams: v.optional(v.object({})),
    // The defaults that a batch takes from its first photo, so that its items match.
    uniformParamNames: v.optional(v.array(v.string())),
    // The items share their photos and crop, and the tool's controls add the items.
    hasSharedPhotos: v.optional(v.boolean()),
    // Another tool's output, continued in this one, keeps its transparency and gets these photo fields.
    cutoutFieldsByToolId: v.optional(v.record(v.string(), v.object({}))),
    // The parameter that holds the index of the page on screen. Changing it is not an edit.
    pageParamName: v.optional(v.string()),
    // `({ params, itemIndex })` returns the item's title in the filmstrip.
    getItemTitle: OPTIONAL_FUNCTION_SCHEMA,
    // `(creation)` returns the `{ name, params }` of the screen that a batch opens. Such a batch is not saved to Photos.
    getBatchRoute: OPTIONAL_FUNCTION_SCHEMA,
    // `({ items, sourceCreation })` returns overrides of the choice in export/replaceChoice.js.
    getReplaceChoice: OPTIONAL_FUNCTION_SCHEMA,
    // `({ photos, params })` returns the format until the user chooses one. The default is the first of `outputFormats`.
    getDefaultOutputFormat: OPTIONAL_FUNCTION_SCHEMA,
    // `({ services })` resolves with stored values that replace the defaults.
    loadInitialParams: OPTIONAL_FUNCTION_SCHEMA,
    // `({ photos, params, creationId, sourceCreation, services, readFile })` resolves with parameters for every draw.
    deriveParams: OPTIONAL_FUNCTION_SCHEMA,
    // `({ photos, params })` returns the message that blocks the export, or null.
    findExportError: OPTIONAL_FUNCTION_SCHEMA,
    // `(item, items)` returns the message that blocks `item` in view of all the `items` of its batch, or null.
    findBatchError: OPTIONAL_FUNCTION_SCHEMA,
    // `({ creation, params, sourceCreation, services })` resolves with `[{ recordType, record }]` to store first.
    createRecords: OPTIONAL_FUNCTION_SCHEMA,
    // Returns the text that a shared or saved file is named after, or null.
    getFileTitle: OPTIONAL_FUNCTION_SCHEMA,
    // A PDF holds every page, and any other format holds the page on screen.
    getPageCount: OPTIONAL_FUNCTION_SCHEMA,
    getPageTitle: OPTIONAL_FUNCTION_SCHEMA,
    // Returns one delay per GIF frame.
    getFrameDelaysMs: OPTIONAL_FUNCTION_SCHEMA,
    // Returns a line for the export sheet.
    getExportSummary: OPTIONAL_FUNCTION_SCHEMA,
    // `({ photos, failedIndices })` returns the photos of a pick. `failedIndices` are those of the files that failed to import.
    mapPickedPhotos: OPTIONAL_FUNCTION_SCHEMA,
    // Returns the `[{ photoIndex, maxEdgePx, isFullSizeOnScreen }]` that a page decodes. The default is all, at full size.
    getPhotoRequests: OPTIONAL_FUNCTION_SCHEMA,
    // Also receives `outputSize` and `selectedPhotoIndex`. Returns the frame to crop in, as
    // `{ photoIndex, rect, rotationDegrees, animationProgress }`, or null. A tool without it gets a crop box.
    getPhotoFrame: OPTIONAL_FUNCTION_SCHEMA,
    // A component over the canvas, except in Crop. Its `artworkRect` is the zoomed artwork's rectangle in points.
    Overlay: OPTIONAL_FUNCTION_SCHEMA,
});

function listViolations(tool) {
    const { issues } = v.safeParse(TOOL_SCHEMA, tool);
    if (issues) {
        return issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`);
    }
    const { outputFormats, photoCount, persistedParamNames = [], itemParamNames = [], textFields = {} } = tool;
    return [
        outputFormats.includes('gif') && !tool.getFrameDelaysMs && 'the output format gif requires getFrameDelaysMs',
        tool.hasSharedPhotos && !tool.getItemTitle && 'hasSharedPhotos requires getItemTitle',
        isPhotoBatchTool(tool) &&
            (photoCount.min !== 1 || photoCount.max !== 1) &&
            'maxItemCount requires a photoCount of 1 or hasSharedPhotos',
        persistedParamNames.some(name => name in textFields || itemParamNames.includes(name)) &&
            'persistedParamNames includes a text field or an item parameter',
    ].filter(Boolean);
}

/** Throws a TypeError for a missing, mistyped or unknown field. Tools are constants, so a test calls it and launch does not. */
export function assertValidTool(tool) {
    const violations = listViolations(tool);
    if (violations.length > 0) {
        throw new TypeError(`tool ${tool.id} is invalid: ${violations.join('; ')}`);
    }
}
