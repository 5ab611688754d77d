import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { createLetterContent, MARKUP_TEXTS } from '../letters/contentFactories';
import { listAxeViolations, openEnvelope, setUpWebReader } from './setUpWebReader';

const PASSWORD = 'tulip';

let server;
let page;
let letter;

setUpWebReader(context => ({ server, page } = context));

beforeEach(async () => {
    letter = await server.publishLetter({
        content: createLetterContent({ from: 'Ben' }),
        encryptionOptions: { password: PASSWORD, passwordHint: MARKUP_TEXTS[0] },
    });
    await page.goto(letter.link);
    await getPasswordInput().waitFor();
});

function getPasswordInput() {
    return page.getByLabel('Enter the password to open it');
}

async function submitPassword(password) {
    await getPasswordInput().fill(password);
    await page.keyboard.press('Enter');
}

async function submitWrongPassword() {
    await submitPassword('daisy');
    await page.getByText('That is not the password. Try again.').waitFor();
}

test('the page shows the sender and the hint as text, and nothing of the letter', async () => {
    const text = await page.getByRole('main').innerText();

    expect(text).toContain('From Ben');
    expect(text).toContain(`Hint: ${MARKUP_TEXTS[0]}`);
    expect(await page.content()).not.toMatch(/Spring|garden/);
});

test('a wrong password counts no open, and the correct one then counts one', async () => {
    await submitWrongPassword();
    expect(await letter.getOpenCount()).toBe(0);

    await openEnvelope(page, () => submitPassword(PASSWORD));

    expect(await page.getByRole('heading').textContent()).toBe('Spring');
    expect(await letter.getOpenCount()).toBe(1);
});

test('a tap on the envelope focuses the empty password field', async () => {
    await pressControl(page, 'Open the letter');

    expect(await getPasswordInput().evaluate(input => input === document.activeElement)).toBe(true);
});

test('a tap on the envelope submits a typed password', async () => {
    await getPasswordInput().fill(PASSWORD);

    await openEnvelope(page);

    expect(await page.getByRole('heading').textContent()).toBe('Spring');
});

test('Show unmasks the password', async () => {
    expect(await getPasswordInput().getAttribute('type')).toBe('password');

    await pressControl(page, 'Show');

    expect(await getPasswordInput().getAttribute('type')).toBe('text');
});

test('no request contains the password', async () => {
    const requests = [];
    page.on('request', request => requests.push([request.url(), request.postData()]));

    await openEnvelope(page, () => submitPassword(PASSWORD));

    expect(JSON.stringify(requests)).not.toContain(PASSWORD);
});

test('axe finds no violation in the form with its error', async () => {
    await submitWrongPassword();

    expect(await listAxeViolations(page)).toEqual([]);
});
