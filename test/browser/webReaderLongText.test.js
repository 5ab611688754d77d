import { MAX_BLOCK_LENGTH } from '~/letters/textBlocks';

import { createLetterContent, createPage, createParagraph } from '../letters/contentFactories';
import { openEnvelope, setUpWebReader } from './setUpWebReader';

const HARD_BREAK = { type: 'hardBreak' };
const LINES = Array.from({ length: 2000 }, (_, index) => `Line ${index + 1}`);
const LINE_HEIGHT_PX = 30;

let page;
let server;

setUpWebReader(context => ({ page, server } = context));

async function openLetterBody(...paragraphs) {
    const { link } = await server.publishLetter({ content: createLetterContent({ pages: [createPage(...paragraphs)] }) });
    await page.goto(link);
    await openEnvelope(page);
    return page.locator('.letter-body');
}

// Runs in the page.
function getLaidOutText(body) {
    return [...body.querySelectorAll('.text-block')]
        .filter(block => block.firstElementChild.checkVisibility({ contentVisibilityAuto: true }))
        .map(block => block.textContent)
        .join('');
}

// Runs in the page.
async function waitForLayout(block) {
    while (!block.firstElementChild.checkVisibility({ contentVisibilityAuto: true })) {
        await new Promise(requestAnimationFrame);
    }
}

test('opening a long page lays out only its first block', async () => {
    const body = await openLetterBody(LINES.join(' '));

    await body.locator('.text-block').first().evaluate(waitForLayout);

    expect((await body.evaluate(getLaidOutText)).length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
});

test('printing lays out every block', async () => {
    const body = await openLetterBody(LINES.join(' '));

    await page.emulateMedia({ media: 'print' });

    expect(await body.evaluate(getLaidOutText)).toBe(LINES.join(' '));
});

test('Select All selects a long paragraph without a line feed between its blocks', async () => {
    await openLetterBody(LINES.join(' '));

    await page.keyboard.press('ControlOrMeta+a');

    expect(await page.evaluate('getSelection().toString()')).toContain(LINES.join(' '));
});

test.each([
    ['paragraphs', [...LINES, '']],
    ['hard breaks', [createParagraph(...LINES.flatMap(line => [line, HARD_BREAK]))]],
])('blocks do not change the line count of a page of %s', async (description, paragraphs) => {
    const body = await openLetterBody(...paragraphs);

    // A selected block is laid out wherever it is.
    await page.keyboard.press('ControlOrMeta+a');

    expect(await body.evaluate(element => element.offsetHeight)).toBe((LINES.length + 1) * LINE_HEIGHT_PX);
});

test('a later block has the direction of its paragraph', async () => {
    const body = await openLetterBody(`שלום ${LINES.join(' ')}`);

    const lastBlock = body.locator('.text-block').last();

    expect(await lastBlock.evaluate(block => getComputedStyle(block).direction)).toBe('rtl');
});
