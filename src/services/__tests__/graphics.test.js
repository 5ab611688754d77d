import { AppState } from 'react-native';
import { Skia } from '@shopify/react-native-skia';

import { FONT_ASSETS, FONT_FAMILIES } from '~/global/fonts';
import { exportArtwork } from '~/graphics/exportArtwork';
import { initializeGraphics } from '~/graphics/graphicsService';
import { convertToSrgb, readImagePixels } from '~/graphics/images';
import { runInResourceScope } from '~/graphics/resourceScope';

import { getPixel } from '../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../test/pixels/photoFactories';
import { readFont } from '../../../test/services/createTestGraphics';
import { createGraphics } from '../createGraphics';

jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test('converts the values of a Display P3 surface to sRGB', () => {
    // CanvasKit ignores the colour space option, so the photo's values reach the shader as Display P3 values would.
    const surfaceSpy = jest.spyOn(Skia.Surface, 'MakeOffscreen');
    initializeGraphics(createGraphics());
    const { image } = createSolidPhoto({ color: 'rgb(200, 80, 60)', width: 4, height: 4 });

    const pixels = runInResourceScope(() => readImagePixels(convertToSrgb(image)));

    expect(surfaceSpy).toHaveBeenCalledWith(4, 4, { colorSpace: 'display-p3' });
    expect(getPixel(pixels, 1, 1)).toEqual([216, 69, 50, 255]);
});

test('registers every bundled font', async () => {
    const fontBytes = readFont(FONT_FAMILIES.handwriting);
    jest.spyOn(Skia.Data, 'fromURI').mockResolvedValue(Skia.Data.fromBytes(fontBytes));
    const graphics = createGraphics();

    await graphics.loadFonts(FONT_ASSETS);

    expect(graphics.fontProvider.countFamilies()).toBe(Object.keys(FONT_FAMILIES).length);
});

test('rejects with a timeout when a font read never settles', async () => {
    jest.useFakeTimers();
    jest.spyOn(Skia.Data, 'fromURI').mockReturnValue(new Promise(() => {}));

    const [outcome] = await Promise.allSettled([createGraphics().loadFonts(FONT_ASSETS), jest.runAllTimersAsync()]);

    expect(outcome.reason).toMatchObject({ code: 'timeout' });
});

test.each(['inactive', 'background'])(
    'an export that starts in the app state %s draws once the app is active',
    async state => {
        jest.useFakeTimers();
        AppState.currentState = state;
        const listenerSpy = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
        initializeGraphics({ ...createGraphics(), loadFonts: async () => {} });
        const tool = { outputFormats: ['png'], getOutputSize: () => ({ width: 4, height: 4 }), drawArtwork: jest.fn() };

        const exportPromise = exportArtwork({ tool, photos: [], params: {} }, {});
        await jest.runAllTimersAsync();
        expect(tool.drawArtwork).not.toHaveBeenCalled();

        AppState.currentState = 'active';
        listenerSpy.mock.lastCall[1]('active');
        await Promise.all([exportPromise, jest.runAllTimersAsync()]);
        expect(tool.drawArtwork).toHaveBeenCalledTimes(1);
    },
);
