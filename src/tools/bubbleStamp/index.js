import { msg } from '@lingui/core/macro';

import { getCroppedSize, getSubjectRect } from '~/graphics/photoTransform';
import { createSignatureTool } from '~/tools/shared/signatures/createSignatureTool';
import { getMarkRect } from '~/tools/shared/signatures/placement';
import { CORNER_PRESETS } from '~/tools/shared/signatures/signatureOptions';
import { selectClearPosition } from '~/tools/shared/subjectClearance';

import { drawBubbleStamp, getBubbleSize } from './drawBubbleStamp';

const DEFAULT_SIZE = 0.36;

function getDefaultPlacement(photo) {
    const photoSize = getCroppedSize(photo);
    const bubbleSize = getBubbleSize(photoSize, { size: DEFAULT_SIZE });
    const positions = CORNER_PRESETS.map(preset => preset.position);
    const listBubbleRects = position => [getMarkRect(photoSize, bubbleSize, position)];
    return { size: DEFAULT_SIZE, ...selectClearPosition(positions, listBubbleRects, getSubjectRect(photo)) };
}

export const bubbleStampTool = createSignatureTool({
    id: 'bubbleStamp',
    title: msg`Bubble Stamp`,
    getDefaultPlacement,
    getMarkSize: getBubbleSize,
    drawArtwork: drawBubbleStamp,
});
