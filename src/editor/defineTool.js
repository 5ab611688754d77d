import * as v from 'valibot';

import { OUTPUT_FORMATS } from '~/graphics/outputFormats';

const COUNT_SCHEMA = v.pipe(v.number(), v.integer(), v.minValue(0));
const FORMAT_SCHEMA = v.picklist(Object.keys(OUTPUT_FORMATS));
const OPTIONAL_FUNCTION_SCHEMA = v.optional(v.function());

// A style's other fields belong to its tool's draw code.
const STYLE_SCHEMA = v.looseObject({ id: v.string(), title: v.string(), isPro: v.optional(v.boolean()) });
const TEXT_FIELD_SCHEMA = v.strictObject({
    label: v.string(),
    maxLength: COUNT_SCHEMA,
    isRequired: v.optional(v.boolean()),
});

const TOOL_SCHEMA = v.strictObject({
    id: v.string(),
    title: v.string(),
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
    formatTitles: v.optional(v.record(FORMAT_SCHEMA, v.string())),
    posterProgress: v.optional(v.number()),
    shouldDiscardSources: v.optional(v.boolean()),
    maxItemCount: v.optional(COUNT_SCHEMA),
    itemParamNames: v.optional(v.array(v.string())),
    persistedParamNames: v.optional(v.array(v.string())),
    loadInitialParams: OPTIONAL_FUNCTION_SCHEMA,
    deriveParams: OPTIONAL_FUNCTION_SCHEMA,
    findExportError: OPTIONAL_FUNCTION_SCHEMA,
    createRecords: OPTIONAL_FUNCTION_SCHEMA,
    getPageCount: OPTIONAL_FUNCTION_SCHEMA,
    getPageTitle: OPTIONAL_FUNCTION_SCHEMA,
    getFrameDelaysMs: OPTIONAL_FUNCTION_SCHEMA,
    getPhotoRequests: OPTIONAL_FUNCTION_SCHEMA,
    getPhotoFrame: OPTIONAL_FUNCTION_SCHEMA,
    Overlay: OPTIONAL_FUNCTION_SCHEMA,
});

/** Returns `tool`, whose fields docs/tools.md describes. Throws a TypeError for a missing, mistyped or unknown field. */
export function defineTool(tool) {
    const { issues } = v.safeParse(TOOL_SCHEMA, tool);
    if (issues) {
        const details = issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`);
        throw new TypeError(`tool ${tool.id} is invalid: ${details.join('; ')}`);
    }
    if (tool.outputFormats.includes('gif') && !tool.getFrameDelaysMs) {
        throw new TypeError(`tool ${tool.id} is invalid: outputFormats includes gif, which requires getFrameDelaysMs`);
    }
    return tool;
}
