import { findTextError } from '~/editor/controls/textLimits';

/** Returns the error message that blocks the artwork's export, or null. */
export function findExportError({ tool, photos, params }) {
    return findTextError(tool.textFields ?? {}, params) ?? tool.findExportError?.({ photos, params }) ?? null;
}

/** Returns whether the tool or its chosen style needs PRO. */
export function isProArtwork({ tool, params }) {
    const toolStyle = tool.styles?.find(({ id }) => id === params.styleId);
    return Boolean(tool.isPro || toolStyle?.isPro);
}
