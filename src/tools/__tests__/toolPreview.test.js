import { exportArtwork } from '~/graphics/exportArtwork';

import { limitRenderSize } from '../../../test/editor/limitRenderSize';
import { loadToolSample } from '../../../test/editor/toolSamples';
import { drawPreview, PREVIEW_EDGE_PX } from '../../../test/pixels/drawPreview';
import { getMeanDifference } from '../../../test/pixels/measurePixels';
import { readPhotoFile } from '../../../test/pixels/photoFactories';
import { createTestArtwork, decodePixels } from '../../../test/pixels/renderPixels';
import { TOOLS } from '../registry';

const EXPORT_EDGE_PX = 192;
// The mean difference per channel, out of 255, that grain, dither and JPEG compression account for.
const PREVIEW_TOLERANCE = 5;

beforeEach(() => limitRenderSize(EXPORT_EDGE_PX));

test.each(TOOLS.map(tool => [tool.id, tool]))('the preview of %s matches the scaled-down export', async (toolId, tool) => {
    const { photos, params } = loadToolSample(tool);
    // A still of the same draw stands for a GIF's poster frame and a PDF's first page.
    const outputFormat = tool.outputFormats[0] === 'png' ? 'png' : 'jpeg';
    const artwork = createTestArtwork(tool, { photos, params, outputFormat });
    const { bytes } = await exportArtwork(artwork, { readFile: readPhotoFile });
    const expectedPixels = decodePixels(bytes, PREVIEW_EDGE_PX);

    const previewPixels = await drawPreview(artwork, expectedPixels);

    expect(getMeanDifference(previewPixels, expectedPixels)).toBeLessThan(PREVIEW_TOLERANCE);
});
