const VIEWPORT = { width: 390, height: 4920 };
const MESSAGE_COUNT = 100;
const MESSAGES = [
    'Are you still coming on Friday?',
    'Yes! What’s your number?',
    '07700 900461, after six',
    'The door code is 4821. It’s the blue one, opposite the bakery.',
    'Lovely, see you soon',
];

function createMessageHtml(_, index) {
    const style = index % 3 === 1 ? 'margin-left: auto; color: #FFF; background: #0A84FF' : 'background: #E9E9EB';
    return `<p style="width: fit-content; max-width: 66%; margin: 12px 0; padding: 7px 12px; border-radius: 18px; ${style}">
        ${MESSAGES[index % MESSAGES.length]}</p>`;
}

/** Draws a chat of 1170 × 14,760 px in `browser` and returns its PNG bytes. */
export async function drawChatScreenshot(browser) {
    const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 3 });
    const messages = Array.from({ length: MESSAGE_COUNT }, createMessageHtml).join('');
    await page.setContent(`<body style="margin: 12px; overflow: hidden; font: 17px/22px sans-serif">${messages}</body>`);
    const screenshot = await page.screenshot();
    await page.close();
    return screenshot;
}
