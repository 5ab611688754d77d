import { Skia } from '@shopify/react-native-skia';

import { observeResults } from './observeResults';

// A canvas belongs to its surface, and effects, typefaces and the font provider are kept for the life of the app.
const UNOWNED_TYPE_NAMES = ['Canvas', 'FontMgr', 'RuntimeEffect', 'Typeface'];

function isUndisposed(value) {
    return value?.ref?.isDeleted?.() === false && !UNOWNED_TYPE_NAMES.includes(value.__typename__);
}

// Skia objects come from the factories on `Skia`, and from the methods of the types that are instantiated here.
function listFactories() {
    const surface = Skia.Surface.Make(1, 1);
    const instances = [
        ...Object.values(Skia).filter(value => typeof value === 'object'),
        surface,
        surface.makeImageSnapshot(),
        Skia.Paint(),
        Skia.Path.Make(),
        Skia.PathBuilder.Make(),
        Skia.PictureRecorder(),
        Skia.ParagraphBuilder.Make({}, Skia.TypefaceFontProvider.Make()),
        Skia.RuntimeEffect.Make('half4 main(float2 position) { return half4(0.0); }'),
    ];
    return [Skia, ...instances.map(Object.getPrototypeOf)];
}

function listMethods(factory) {
    return Object.entries(Object.getOwnPropertyDescriptors(factory))
        .filter(([name, { value }]) => typeof value === 'function' && name !== 'constructor')
        .map(([name]) => [factory, name]);
}

/** Runs `task` and resolves with the number of Skia objects that it created and did not dispose. */
export async function countUndisposedObjects(task) {
    const results = await observeResults(listFactories().flatMap(listMethods), task);
    return new Set(results.filter(isUndisposed)).size;
}
