import { FilterMode, MipmapMode, processUniforms, Skia, TileMode } from '@shopify/react-native-skia';

import { createRectTransform } from './affineTransform';
import { createPaint } from './paint';
import { trackResource } from './resourceScope';

// Sources are module constants, so this holds a fixed number of effects for the life of the app.
const effectsBySource = new Map();

function compileEffect(source) {
    if (!effectsBySource.has(source)) {
        const effect = Skia.RuntimeEffect.Make(source);
        if (!effect) {
            throw new Error(`SkSL source does not compile: ${source}`);
        }
        effectsBySource.set(source, effect);
    }
    return effectsBySource.get(source);
}

/** Creates a shader from SkSL `source`, with `uniforms` by name and `children` in the order of their declaration. */
export function createShader(source, uniforms = {}, children = []) {
    const effect = compileEffect(source);
    return trackResource(effect.makeShaderWithChildren(processUniforms(effect, uniforms), children));
}

/** Converts a CSS colour to the value of a float3 uniform. */
export function getColorUniform(color) {
    const [red, green, blue] = Skia.Color(color);
    return [red, green, blue];
}

/** Creates the Skia matrix that does to pixels of an image of `size` what `transform` does to fractions of it. */
export function createPixelMatrix({ scaleX, skewX, translateX, skewY, scaleY, translateY }, { width, height }) {
    return trackResource(
        Skia.Matrix([scaleX / width, skewX / height, translateX, skewY / width, scaleY / height, translateY, 0, 0, 1]),
    );
}

/** Creates a shader of `image`, whose fractions `transform` maps to the canvas. By default it repeats its edges outside. */
export function createTransformedShader(image, transform, sampling = {}) {
    const { tileMode = TileMode.Clamp, filterMode = FilterMode.Linear, mipmapMode = MipmapMode.Linear } = sampling;
    const matrix = createPixelMatrix(transform, { width: image.width(), height: image.height() });
    return trackResource(image.makeShaderOptions(tileMode, tileMode, filterMode, mipmapMode, matrix));
}

/** Creates a shader that stretches `image` over `rect`, by default its own pixels, and repeats its edges outside. */
export function createImageShader(image, rect = { x: 0, y: 0, width: image.width(), height: image.height() }, mipmapMode) {
    return createTransformedShader(image, createRectTransform(rect), { mipmapMode });
}

/** Creates a shader of the image's own pixels. It blends none of them, and Skia builds no mipmaps for it. */
export function createPixelShader(image) {
    return trackResource(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None));
}

/** Creates a shader that composites `sourceShader` onto `destinationShader`. */
export function blendShaders(blendMode, destinationShader, sourceShader) {
    return trackResource(Skia.Shader.MakeBlend(blendMode, destinationShader, sourceShader));
}

/** Fills `rect` with `shader`. `paintOptions` are those of createPaint. */
export function drawShader(canvas, shader, rect, paintOptions) {
    canvas.drawRect(rect, createPaint({ ...paintOptions, shader }));
}

/** Stretches `image` over `rect`. Unlike canvas.drawImageRect, it uses mipmaps, so a large reduction does not alias. */
export function drawImage(canvas, image, rect, paintOptions) {
    drawShader(canvas, createImageShader(image, rect), rect, paintOptions);
}
