// CanvasKit is loaded outside Jest's sandbox and checks gradient colours with `instanceof Array`, which is false for
// an array that was created inside. These wrappers copy each array argument into CanvasKit's realm.
const { Matrix, Shader } = globalThis.CanvasKit;
const HostArray = Matrix.identity().constructor;

for (const name of Object.keys(Shader).filter(key => key.endsWith('Gradient'))) {
    const createGradient = Shader[name];
    Shader[name] = (...values) =>
        createGradient(...values.map(value => (Array.isArray(value) ? HostArray.from(value) : value)));
}
