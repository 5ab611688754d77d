import SAMPLE_LETTER from '../../dev/samples/letter.json';
import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { openEnvelope, setUpWebReader } from './setUpWebReader';

const DAY_MS = 86_400_000;

let page;
let server;

setUpWebReader(context => ({ page, server } = context), { locale: 'ar-EG' });

async function openSampleLetter() {
    const { link } = await server.publishLetter({ content: SAMPLE_LETTER });
    await page.goto(link);
    await openEnvelope(page, () => pressControl(page, 'فتح الرسالة'));
}

test('in Arabic the left arrow key turns to the next page', async () => {
    await openSampleLetter();

    await page.keyboard.press('ArrowLeft');

    expect(await page.getByRole('status').textContent()).toBe('2 من 3');
});

test('an English letter stays left to right on an Arabic page', async () => {
    await openSampleLetter();

    const directions = await page.$$eval('html, article p', elements =>
        elements.map(element => getComputedStyle(element).direction),
    );

    expect(directions.slice(0, 2)).toEqual(['rtl', 'ltr']);
});

test('a countdown of two days shows the number, which Arabic would leave out', async () => {
    const { link } = await server.publishLetter({ opensAt: new Date(Date.now() + 2.5 * DAY_MS) });

    await page.goto(link);

    expect(await page.locator('.count').first().textContent()).toBe('٢');
});
