import { readFile } from 'node:fs/promises';

import { listAxeViolations, openEnvelope, setUpWebReader } from './setUpWebReader';

const HOUR_MS = 3_600_000;
const DISTANT_DATE = new Date('2100-03-13T20:00:00Z');

let firestore;
let server;
let page;

setUpWebReader(context => ({ firestore, server, page } = context), { timezoneId: 'Asia/Shanghai' });

async function visitScheduledLetter(opensAt) {
    const letter = await server.publishLetter({ opensAt });
    await page.goto(letter.link);
    await page.getByRole('timer').waitFor();
    return { ...letter, updateDocument: fields => firestore.doc(`sharedLetters/${letter.id}`).update(fields) };
}

/** Visits a letter that opens in ten minutes, applies `fields` to its document, and runs the page's clock past that time. */
async function waitThroughCountdown(fields) {
    await page.clock.install();
    const letter = await visitScheduledLetter(new Date(Date.now() + HOUR_MS / 6));
    await letter.updateDocument(fields);
    await page.clock.runFor(HOUR_MS / 6);
    return letter;
}

async function getCountdownText() {
    return (await page.getByRole('timer').innerText()).replace(/\s+/g, ' ');
}

test("the page shows the opening time in the reader's time zone, and no button that opens the letter", async () => {
    await visitScheduledLetter(DISTANT_DATE);

    expect(await page.getByText('It opens on').textContent()).toMatch(/14 March 2100 at 04:00/);
    expect(await page.getByRole('button').count()).toBe(0);
});

test.each([-1000, 1000])('the countdown is correct on a clock that is offset by %i hours', async hourCount => {
    await page.clock.install({ time: Date.now() + hourCount * HOUR_MS });

    await visitScheduledLetter(new Date(Date.now() + 49.5 * HOUR_MS));

    expect(await getCountdownText()).toMatch(/^2 days 1 hour \d+ minutes/);
});

test('the countdown takes the time from the server again after the clock is set', async () => {
    await page.clock.install();
    await visitScheduledLetter(new Date(Date.now() + 49.5 * HOUR_MS));

    await Promise.all([page.waitForResponse(/\/data$/), page.clock.setSystemTime(Date.now() + 20 * HOUR_MS)]);
    await page.clock.runFor(2000);

    expect(await getCountdownText()).toMatch(/^2 days 1 hour/);
});

test('at the opening time the envelope opens without a reload, and only the tap counts', async () => {
    let loadCount = 0;
    page.on('load', () => loadCount++);
    const { getOpenCount } = await waitThroughCountdown({ opensAt: new Date(0) });

    await openEnvelope(page);

    expect(await page.getByRole('heading').textContent()).toBe('Spring');
    expect({ loadCount, openCount: await getOpenCount() }).toEqual({ loadCount: 1, openCount: 1 });
});

test('a letter that was revoked during the countdown shows the revoked error', async () => {
    await waitThroughCountdown({ revoked: true, ciphertext: '' });

    await page.getByText('The sender took it back.').waitFor();

    expect(await page.getByRole('timer').count()).toBe(0);
});

test('without a connection at the opening time, the page shows a notice and retries', async () => {
    await page.route(/\/data$/, route => route.abort());
    await waitThroughCountdown({ opensAt: new Date(0) });
    await page.getByText('Deckle can’t be reached. Trying again…').waitFor();

    await page.unroute(/\/data$/);
    await openEnvelope(page);

    expect(await page.getByRole('heading').textContent()).toBe('Spring');
});

test('Add to Calendar downloads an event at the opening time with the whole link, in folded lines', async () => {
    const { link } = await visitScheduledLetter(DISTANT_DATE);

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('link', { name: 'Add to Calendar' }).click(),
    ]);

    const text = await readFile(await download.path(), 'utf8');
    expect(text.split('\r\n').filter(line => line.length > 75)).toEqual([]);
    expect(text.replaceAll('\r\n ', '').split('\r\n')).toEqual(
        expect.arrayContaining(['DTSTART:21000313T200000Z', `URL:${link}`]),
    );
});

test('axe finds no violation', async () => {
    await visitScheduledLetter(DISTANT_DATE);

    expect(await listAxeViolations(page)).toEqual([]);
});
