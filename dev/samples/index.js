import { i18n } from '~/global/i18n';

const sampleModules = require.context('.', true, /^\.\/(?!index)[\w/-]+\.js$/);

function loadModule(modulePath) {
    return sampleModules.keys().includes(modulePath) ? sampleModules(modulePath).default : {};
}

/** Returns a tool's sample, with its text in the app's language: `{ params, photoCount, variants }`. */
export function getSample(toolId) {
    const sample = loadModule(`./${toolId}.js`);
    const translatedParams = loadModule(`./translations/${i18n.locale}.js`)[toolId];
    const translateParams = entry => ({ ...entry, params: { ...entry.params, ...translatedParams } });
    return { ...translateParams(sample), variants: sample.variants?.map(translateParams) };
}
