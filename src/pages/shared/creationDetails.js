import { msg, plural, t } from '@lingui/core/macro';

import { formatDisplayDate } from '~/global/dates';
import { translateText } from '~/global/locale';
import { getFileFormat } from '~/graphics/outputFormats';
import { getCaptureDate } from '~/storage/creationRecord';
import { findTool } from '~/tools/registry';

import { joinDetails } from './recordDescriptions';

// Values of a creation's `tool` that are not in the registry.
const PAGE_TITLES = { livePhoto: msg`Live Photo`, recovered: msg`Recovered` };

/** Returns the user's name for the tool or page `toolId` that made a creation. */
export function getToolTitle(toolId) {
    return translateText(findTool(toolId)?.title ?? PAGE_TITLES[toolId] ?? msg`Creation`);
}

/** Returns the screen-reader name of a creation. */
export function getCreationLabel({ tool, createdAt }) {
    return `${getToolTitle(tool)}, ${formatDisplayDate(createdAt)}`;
}

/** Returns the key of OUTPUT_FORMATS for a creation's output file. */
export function getCreationFormat({ outputUri }) {
    return getFileFormat(outputUri);
}

/** Returns whether a tool can take the output of `creation` as a photo. */
export function isImageCreation(creation) {
    return getCreationFormat(creation) !== 'pdf';
}

/** Returns the output of `creation` as an asset that importPhoto accepts. */
export function convertCreationToAsset(mediaStore, creation) {
    return {
        id: creation.id,
        toolId: creation.tool,
        uri: mediaStore.getFileUri(creation.outputUri),
        thumbnailUri: mediaStore.getFileUri(creation.thumbnailUri),
        capturedOn: getCaptureDate(creation),
    };
}

/** Returns the file name of a live photo's video, or undefined for any other creation. */
export function getVideoFileName({ extraUris }) {
    return extraUris?.video;
}

export function describePageCount(pageCount) {
    return t`${plural(pageCount, { one: '# page', other: '# pages' })}`;
}

/** Describes a file, as in "JPEG · 2048 × 1536 px" or "PDF · 12 pages". */
export function describeOutput({ format, width, height, pageCount }) {
    const sizeText = format === 'pdf' ? pageCount && describePageCount(pageCount) : t`${width} × ${height} px`;
    return joinDetails([format.toUpperCase(), sizeText]);
}
