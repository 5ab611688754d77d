import { Appearance } from 'react-native';
import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

const CANVASKIT_OPTIONS = { locateFile: fileName => `/${fileName}` };

// Skia's web canvas tags its sRGB pixels as Display P3, which would oversaturate the artwork.
Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { set() {} });

// react-native-web lacks this call, and a browser has no native dialogs for it to change.
Appearance.setColorScheme = () => {};

// Skia's modules read CanvasKit when they are imported, so the app is imported after CanvasKit has loaded.
async function loadPreviewApp() {
    const { createPreviewApp } = await import('./createPreviewApp');
    return { default: await createPreviewApp() };
}

registerRootComponent(() => <WithSkiaWeb opts={CANVASKIT_OPTIONS} getComponent={loadPreviewApp} />);
