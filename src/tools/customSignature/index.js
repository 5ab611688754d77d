import { msg } from '@lingui/core/macro';

import { createSignatureTool } from '~/tools/shared/signatures/createSignatureTool';
import { CORNER_PRESETS } from '~/tools/shared/signatures/signatureOptions';

import { drawCustomSignature, getSignatureSize } from './drawCustomSignature';

export const customSignatureTool = createSignatureTool({
    id: 'customSignature',
    title: msg`Custom Signature`,
    getDefaultPlacement: () => ({ size: 0.4, ...CORNER_PRESETS[0].position }),
    getMarkSize: getSignatureSize,
    drawArtwork: drawCustomSignature,
});
