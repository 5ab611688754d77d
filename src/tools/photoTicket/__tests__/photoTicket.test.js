import { photoTicketTool } from '..';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { createScenePhoto } from '../../../../test/pixels/photoFactories';
import { renderPixels } from '../../../../test/pixels/renderPixels';

test.each(photoTicketTool.styles)('the $id ticket has a notch at the end of its tear line', ({ id, size, tearLine }) => {
    const params = { styleId: id };
    const pixels = renderPixels(photoTicketTool, { photos: [createScenePhoto()], params });
    const outputSize = photoTicketTool.getOutputSize({ params });
    const margin = (outputSize.width - size.width) / 2;
    const scale = pixels.width / outputSize.width;
    const { x, y } = tearLine.start;
    const getAlpha = offset => getPixel(pixels, (margin + x + offset) * scale, (margin + y + offset) * scale)[3];

    expect(getAlpha(12)).toBeLessThan(100);
    expect(getAlpha(50)).toBe(255);
});
