import { createSquare } from '~/graphics/geometry';

import { createGroupPhoto } from '../../../../test/pixels/createGroupPhoto';
import { drawScreenshot } from '../../../../test/pixels/drawScreenshot';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { createTestPhoto, readPhotoFile } from '../../../../test/pixels/photoFactories';
import { createFakeFaceModel } from '../../../../test/services/createFakeFaceModel';
import { createRegion, moveRegion } from '../regions';
import { findSuggestions } from '../suggestions/findSuggestions';
import { listUncovered } from '../suggestions/suggestionSelectors';

const SEARCH_OPTIONS = { readFile: readPhotoFile, faceModel: createFakeFaceModel() };
const HEAD = createRegion('oval', { x: 0.4, y: 0.4, width: 0.2, height: 0.2 });
const LINE = { ...createRegion('rectangle', { x: 0.1, y: 0.1, width: 0.5, height: 0.05 }), isTextLine: true };

test('a large photo reports its large faces before its small ones', async () => {
    const faceRects = [createSquare({ x: 500, y: 500 }, 150), createSquare({ x: 1800, y: 900 }, 24)];
    const onPartialResult = jest.fn();

    const regions = await findSuggestions('faces', createGroupPhoto({ width: 2400, height: 1500 }, faceRects), {
        ...SEARCH_OPTIONS,
        onPartialResult,
    });

    expect(onPartialResult.mock.lastCall[0]).toHaveLength(1);
    expect(regions).toHaveLength(2);
});

test.each([
    ['The door code is 4821, ring twice', 1],
    ['oo', 0],
])('a JPEG of flat colours that shows "%s" has %i lines', async (text, expectedCount) => {
    const pixels = drawScreenshot({ lines: [{ text, x: 10, y: 50 }] });
    const photo = createTestPhoto({
        width: pixels.width,
        height: pixels.height,
        isCopyOfJpeg: true,
        getColor: (x, y) => getPixel(pixels, x, y),
    });

    expect(await findSuggestions('lines', photo, SEARCH_OPTIONS)).toHaveLength(expectedCount);
});

test.each([
    ['a face whose oval moved a little is covered', HEAD, 0.02, []],
    ['a face whose oval moved off an eye is uncovered', HEAD, 0.08, [HEAD]],
    ['a line whose box moved off a character is uncovered', LINE, 0.02, [LINE]],
])('%s', (_, suggestion, offsetX, expectedSuggestions) => {
    expect(listUncovered([suggestion], [moveRegion(suggestion, { x: offsetX, y: 0 })])).toEqual(expectedSuggestions);
});
