import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_LOCALE, openPreview, runWithBrowser } from './lib/browser.mjs';
import { CommandError, runCommand } from './lib/command.mjs';
import { ensureEmulators } from './lib/emulators.mjs';
import { ensurePreview } from './lib/metro.mjs';
import { loadPhotos } from './lib/photoDirectory.mjs';
import { runWithProcessCleanup } from './lib/processes.mjs';

const FLOWS_URL = new URL('../screenshots/flows/', import.meta.url);
const HEIGHTS_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };
const OPTIONS = {
    'output-directory': { type: 'string' },
    'photo-directory': { type: 'string' },
    flow: { type: 'string', multiple: true },
    width: { type: 'string', default: '390' },
    locale: { type: 'string', default: DEFAULT_LOCALE },
    scale: { type: 'string', default: '2' },
    animate: { type: 'boolean' },
};

async function listFlowNames() {
    const fileNames = await readdir(FLOWS_URL);
    return fileNames.map(fileName => path.basename(fileName, '.mjs'));
}

async function readOptions() {
    const { values } = parseArgs({ options: OPTIONS });
    const allFlowNames = await listFlowNames();
    const flowNames = values.flow ?? allFlowNames;
    if (!values['output-directory']) {
        throw new CommandError('--output-directory is required.');
    }
    if (!HEIGHTS_BY_WIDTH[values.width]) {
        throw new CommandError(`--width ${values.width} is not one of ${Object.keys(HEIGHTS_BY_WIDTH).join(', ')}.`);
    }
    if (!flowNames.every(flowName => allFlowNames.includes(flowName))) {
        throw new CommandError(`--flow ${flowNames.join(', ')} is not among ${allFlowNames.join(', ')}.`);
    }
    return {
        flowNames,
        locale: values.locale,
        outputDirectory: values['output-directory'],
        photoDirectory: values['photo-directory'],
        contextOptions: {
            viewport: { width: Number(values.width), height: HEIGHTS_BY_WIDTH[values.width] },
            deviceScaleFactor: Number(values.scale),
            reducedMotion: values.animate ? 'no-preference' : 'reduce',
        },
    };
}

// Runs in the page. JavaScript-driven transitions change inline styles, so they have ended when the DOM stops changing.
async function waitUntilSettled() {
    const IDLE_DURATION_MS = 200;
    const TIMEOUT_MS = 3000;
    const deadline = performance.now() + TIMEOUT_MS;
    let lastMutationTime = performance.now();
    const observer = new MutationObserver(() => {
        lastMutationTime = performance.now();
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    do {
        await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
    } while (performance.now() < Math.min(lastMutationTime + IDLE_DURATION_MS, deadline));
    observer.disconnect();
    await document.fonts.ready;
}

async function captureBothSchemes(page, pathPrefix) {
    for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(waitUntilSettled);
        await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
    }
}

async function setPhoneLocale(page, locale) {
    await page.evaluate(languageTag => window.services?.localization.setLocale(languageTag), locale);
}

async function runFlow(flowName, { browser, locale, photos, outputDirectory, contextOptions }) {
    const { captureFlow } = await import(new URL(`${flowName}.mjs`, FLOWS_URL));
    const page = await openPreview(browser, contextOptions);
    page.on('pageerror', error => console.error(`${flowName}: ${error.message}`));
    page.on('console', message => message.type() === 'error' && console.error(`${flowName}: ${message.text()}`));

    // Flows find controls by their English names, so the phone has `locale` only during a capture.
    async function captureScreen(stateName, targetPage = page) {
        await setPhoneLocale(targetPage, locale);
        await captureBothSchemes(targetPage, path.join(outputDirectory, `${flowName}-${stateName}`));
        await setPhoneLocale(targetPage, DEFAULT_LOCALE);
    }

    try {
        await captureFlow({ page, photos, captureScreen, browser, contextOptions, locale });
        console.log(`${flowName}: captured`);
    } catch (error) {
        await captureScreen('failure');
        throw error;
    } finally {
        await page.close();
    }
}

async function captureScreenshots() {
    const options = await readOptions();
    await mkdir(options.outputDirectory, { recursive: true });
    await Promise.all([ensureEmulators(), ensurePreview()]);

    await runWithBrowser(async browser => {
        const photos = await loadPhotos(browser, options.photoDirectory);
        for (const flowName of options.flowNames) {
            await runFlow(flowName, { ...options, browser, photos });
        }
    });
}

runCommand(() => runWithProcessCleanup(captureScreenshots));
