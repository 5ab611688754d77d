import { createSignatureTool } from '~/tools/shared/signatures/createSignatureTool';

import { drawBubbleStamp, getBubbleSize } from './drawBubbleStamp';

export const bubbleStampTool = createSignatureTool({
    id: 'bubbleStamp',
    title: 'Bubble Stamp',
    defaultPlacement: { size: 0.4, positionX: 0.92, positionY: 0.88 },
    getMarkSize: getBubbleSize,
    drawArtwork: drawBubbleStamp,
});
