import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { Asset } from 'expo-asset';

import { createPixelShader } from '~/graphics/shaders';

import { createCanvasKitFonts } from './createCanvasKitFonts';

const FALLBACK_FONT_ASSETS = {
    NotoColorEmoji: require('@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf'),
    NotoNaskhArabic: require('@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf'),
    NotoSerifHebrew: require('@expo-google-fonts/noto-serif-hebrew/400Regular/NotoSerifHebrew_400Regular.ttf'),
    NotoSerifSC: require('@expo-google-fonts/noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf'),
    NotoSerifSCBold: require('@expo-google-fonts/noto-serif-sc/800ExtraBold/NotoSerifSC_800ExtraBold.ttf'),
};

// Drawing is synchronous, and a synchronous request can return binary data only as text with one character per byte.
function readFallbackFont(fontFamily) {
    const request = new XMLHttpRequest();
    request.open('GET', Asset.fromModule(FALLBACK_FONT_ASSETS[fontFamily]).uri, false);
    request.overrideMimeType('text/plain; charset=x-user-defined');
    request.send();
    const { responseText } = request;
    return new Uint8Array(responseText.length).map((_, index) => responseText.charCodeAt(index));
}

/** Creates the graphics service of the browser preview, on CanvasKit and WebGL. */
export function createBrowserGraphics() {
    const { CanvasKit } = globalThis;
    const { registerFont, ...fonts } = createCanvasKitFonts(readFallbackFont);
    let gpuContext;

    // Skia.Surface.MakeOffscreen creates a WebGL context per call and never frees it, so all surfaces share this one.
    function createSurface(width, height) {
        gpuContext ??= CanvasKit.MakeWebGLContext(CanvasKit.GetWebGLContext(new OffscreenCanvas(1, 1)));
        const surface = CanvasKit.MakeRenderTarget(gpuContext, width, height);
        return surface && new JsiSkSurface(CanvasKit, surface);
    }

    async function loadFont([fontFamily, assetModule]) {
        const response = await fetch(Asset.fromModule(assetModule).uri);
        registerFont(fontFamily, new Uint8Array(await response.arrayBuffer()));
    }

    return {
        createSurface,
        // CanvasKit's surfaces are sRGB, so Skia converts an image as it draws it.
        createSrgbShader: createPixelShader,
        ...fonts,
        loadFonts: fontAssets => Promise.all(Object.entries(fontAssets).map(loadFont)),
        waitUntilGpuAvailable: async () => {},
    };
}
