import { pressControl } from '../previewActions.mjs';
import { SAMPLE_LETTER, startWithDrafts } from '../sampleDrafts.mjs';

// Runs in the page. react-native-web derives AppState from the document's visibility.
function cycleAppState() {
    for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }
}

export async function captureFlow({ page, captureScreen }) {
    await pressControl(page, 'Letters', 'radio');
    await startWithDrafts(page);
    await pressControl(page, SAMPLE_LETTER.title);
    await pressControl(page, 'Keep private');
    await page.getByText('Lock your private letters?').waitFor();
    await captureScreen('prompt');

    await pressControl(page, 'Turn on lock');
    await page.getByLabel('Search letters').fill('garden');
    await captureScreen('search');
    await pressControl(page, 'Clear search');
    await captureScreen('locked');

    await pressControl(page, 'Unlock');
    await captureScreen('unlocked');

    await pressControl(page, SAMPLE_LETTER.title);
    await page.getByLabel('Title').fill('For my eyes only');
    await page.evaluate(cycleAppState);
    await captureScreen('editor-locked');
    await pressControl(page, 'Unlock');
    await captureScreen('editor-unlocked');
    await pressControl(page, 'Back');

    await pressControl(page, 'Settings');
    await page.getByText('Recently Deleted', { exact: true }).last().scrollIntoViewIfNeeded();
    await captureScreen('settings');
    await pressControl(page, 'Back');

    await page.evaluate(() => window.services.localAuthentication.setHasPasscode(false));
    await page.evaluate(cycleAppState);
    await pressControl(page, 'Unlock');
    await captureScreen('no-passcode');
}
