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

const TOOL_SCHEMA = v.strictObject({
    id: v.string(),
    title: TEXT_SCHEMA,
    groupId: v.string(),
    isPro: v.boolean(),
    photoCount: v.pipe(
        v.strictObject({ min: COUNT_SCHEMA, max: COUNT_SCHEMA }),
        v.check(({ min, max }) => min <= max, 'min exceeds max'),
    ),
    outputFormats: v.pipe(v.array(FORMAT_SCHEMA), v.nonEmpty()),
    createDefaultParams: v.function(),
    getOutputSize: v.function(),
    drawArtwork: v.function(),
    Controls: v.function(),

    styles: v.optional(v.pipe(v.array(STYLE_SCHEMA), v.nonEmpty())),
    textFields: v.optional(v.record(v.string(), TEXT_FIELD_SCHEMA)),
    formatTitles: v.optional(v.record(FORMAT_SCHEMA, TEXT_SCHEMA)),
    posterProgress: v.optional(v.number()),
    shouldDiscardSources: v.optional(v.boolean()),
    maxItemCount: v.optional(COUNT_SCHEMA),
    itemParamNames: v.optional(v.array(v.string())),
    persistedParamNames: v.optional(v.array(v.string())),
    legacyParams: v.optional(v.object({})),
    uniformParamNames: v.optional(v.array(v.string())),
    hasSharedPhotos: v.optional(v.boolean()),
    cutoutFieldsByToolId: v.optional(v.record(v.string(), v.object({}))),
    pageParamName: v.optional(v.string()),
    getItemTitle: OPTIONAL_FUNCTION_SCHEMA,
    getBatchRoute: OPTIONAL_FUNCTION_SCHEMA,
    getReplaceChoice: OPTIONAL_FUNCTION_SCHEMA,
    getDefaultOutputFormat: OPTIONAL_FUNCTION_SCHEMA,
    loadInitialParams: OPTIONAL_FUNCTION_SCHEMA,
    deriveParams: OPTIONAL_FUNCTION_SCHEMA,
    findExportError: OPTIONAL_FUNCTION_SCHEMA,
    findBatchError: OPTIONAL_FUNCTION_SCHEMA,
    createRecords: OPTIONAL_FUNCTION_SCHEMA,
    getFileTitle: OPTIONAL_FUNCTION_SCHEMA,
    getPageCount: OPTIONAL_FUNCTION_SCHEMA,
    getPageTitle: OPTIONAL_FUNCTION_SCHEMA,
    getFrameDelaysMs: OPTIONAL_FUNCTION_SCHEMA,
    getExportSummary: OPTIONAL_FUNCTION_SCHEMA,
    mapPickedPhotos: OPTIONAL_FUNCTION_SCHEMA,
    getPhotoRequests: OPTIONAL_FUNCTION_SCHEMA,
    getPhotoFrame: OPTIONAL_FUNCTION_SCHEMA,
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

/** Returns `tool`, whose fields docs/tools.md describes. Throws a TypeError for a missing, mistyped or unknown field. */
export function defineTool(tool) {
    const violations = listViolations(tool);
    if (violations.length > 0) {
        throw new TypeError(`tool ${tool.id} is invalid: ${violations.join('; ')}`);
    }
    return tool;
}
