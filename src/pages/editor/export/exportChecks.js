import { findTextError } from '~/components/editor/textLimits';

/** Returns the sentence that says why the artwork cannot be exported yet, or null. */
export function findExportError({ tool, photos, params }) {
    return findTextError(tool.textFields ?? {}, params) ?? tool.findExportError?.({ photos, params }) ?? null;
}

/** Returns whether the tool, its style or another chosen option needs PRO. */
export function isProArtwork({ tool, params }) {
    const toolStyle = tool.styles?.find(({ id }) => id === params.styleId);
    return [tool, toolStyle, ...(tool.listProItems?.({ params }) ?? [])].some(item => item?.isPro);
}
