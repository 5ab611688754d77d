import { createSignatureTool } from '~/tools/shared/signatures/createSignatureTool';

import { drawCustomSignature, getSignatureSize } from './drawCustomSignature';

export const customSignatureTool = createSignatureTool({
    id: 'customSignature',
    title: 'Custom Signature',
    defaultPlacement: { size: 0.4, positionX: 0.98, positionY: 0.98 },
    getMarkSize: getSignatureSize,
    drawArtwork: drawCustomSignature,
});
