import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia's module reads CanvasKit when it is evaluated, so the rest is required only after CanvasKit has loaded.
globalThis.galleryPromise = LoadSkiaWeb({ locateFile: fileName => `/${fileName}` }).then(() =>
    require('./createGallery').createGallery(),
);
