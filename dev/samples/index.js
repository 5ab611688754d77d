const sampleModules = require.context('.', false, /^\.\/(?!index)\w+\.js$/);

/** Returns a tool's sample: `{ params, photoCount, variants }`, each optional. */
export function getSample(toolId) {
    const modulePath = `./${toolId}.js`;
    return sampleModules.keys().includes(modulePath) ? sampleModules(modulePath).default : {};
}
