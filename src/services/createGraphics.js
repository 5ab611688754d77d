import { AppState, Platform } from 'react-native';
import { BlendMode, Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { runWithTimeout } from '~/errors/runWithTimeout';
import { waitForForeground } from '~/global/subscribeToForeground';
import { COLOR_SKSL } from '~/graphics/colorSksl';
import { createFontRegistry } from '~/graphics/createFontRegistry';
import { createPaint } from '~/graphics/paint';
import { trackResource } from '~/graphics/resourceScope';
import { createPixelShader, createShader } from '~/graphics/shaders';

const FONT_READ_TIMEOUT_MS = 10_000;
// An iOS app is 'inactive' just before it enters the background.
const STATES_WITHOUT_GPU = ['inactive', 'background'];

// Display P3 and sRGB share their transfer function and white point, and differ only in their primaries.
const DISPLAY_P3_TO_SRGB_SKSL = `${COLOR_SKSL}
uniform shader image;

half4 main(float2 position) {
    float3x3 gamutMatrix = float3x3(1.22494, -0.04206, -0.01964, -0.22494, 1.04206, -0.07864, 0.0, 0.0, 1.09828);
    float4 color = image.eval(position);
    float3 linearColor = gamutMatrix * decodeSrgb(color.rgb / max(color.a, 0.0001));
    return half4(encodeSrgb(saturate(linearColor)) * color.a, color.a);
}
`;

// A native surface has no colour space unless it asks for Display P3, and Skia converts nothing that is drawn to it.
// So on a Display P3 surface Skia converts the image's own profile, in floating point, and the shader does the rest.
function createSrgbShader(image) {
    const surface = trackResource(Skia.Surface.MakeOffscreen(image.width(), image.height(), { colorSpace: 'display-p3' }));
    const shader = createShader(DISPLAY_P3_TO_SRGB_SKSL, {}, [createPixelShader(image)]);
    surface.getCanvas().drawPaint(createPaint({ shader, blendMode: BlendMode.Src }));
    surface.flush();
    return createPixelShader(trackResource(surface.makeImageSnapshot()));
}

async function readFontData(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    // On Android, Data.fromURI never settles when the read fails.
    return runWithTimeout(() => Skia.Data.fromURI(localUri), FONT_READ_TIMEOUT_MS);
}

// iOS aborts GPU commands in the background, where JavaScript runs on for a while, and Skia reports no error.
async function waitUntilGpuAvailable() {
    if (STATES_WITHOUT_GPU.includes(AppState.currentState)) {
        await waitForForeground();
    }
}

/** Creates what Skia needs from the phone: GPU surfaces, colour conversion and the bundled fonts. */
export function createGraphics() {
    const { fontProvider, registerFont, getTypeface } = createFontRegistry();

    async function loadFont([fontFamily, assetModule]) {
        registerFont(fontFamily, await readFontData(assetModule));
    }

    return {
        createSurface: (width, height) => Skia.Surface.MakeOffscreen(width, height),
        createSrgbShader,
        fontProvider,
        getTypeface,
        loadFonts: fontAssets => Promise.all(Object.entries(fontAssets).map(loadFont)),
        // Native Skia falls back to the system's fonts for other scripts and for emoji.
        resolveFontFamilies: fontFamily => [fontFamily],
        // Android's Chinese fonts have no family name; they are the fallback of its generic families.
        resolveChineseFontFamily: () => Platform.select({ ios: 'PingFang SC', default: 'serif' }),
        waitUntilGpuAvailable,
    };
}
