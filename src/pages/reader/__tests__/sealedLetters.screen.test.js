import { screen, waitFor } from '@testing-library/react-native';

import { createLetterContent } from '../../../../test/letters/contentFactories';
import { createTestLetter } from '../../../../test/letters/letterFactories';
import { fillField, openLetter } from '../../../../test/letters/letterScreens';
import { findEnvelope, launchFromLink } from '../../../../test/letters/readerScreens';
import { pressButtons, pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

jest.mock('~/letters/openingAnimation', () => require('../../../../test/letters/shortOpeningAnimation'));
jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

const HOUR_MS = 3_600_000;
const opensAt = new Date(2100, 2, 1, 18, 30).toISOString();

test('the envelope shows To and From, and its hint names them', async () => {
    await launchFromLink({ content: createLetterContent({ to: 'Grandma', from: 'Dad' }) });

    expect(await screen.findByHintText(/^To Grandma\. From Dad\./)).toBeOnTheScreen();
    expect(screen.getAllByText(/^(To Grandma|From Dad)$/, { includeHiddenElements: true })).toHaveLength(2);
});

describe('a letter with an opening time', () => {
    function launchBeforeOpening(remainingMs) {
        const services = createTestServices();
        services.server.getTimeMs = () => Date.parse(opensAt) - remainingMs;
        return launchFromLink({ services, opensAt });
    }

    test("shows that time in the phone's time zone, and counts down by the server's clock", async () => {
        await launchBeforeOpening(49.5 * HOUR_MS);

        expect(await screen.findByText(/Monday 1 March 2100 at 18:30/)).toBeOnTheScreen();
        expect(screen.getByRole('timer')).toHaveTextContent(/^2days1hour/);
        expect(screen.queryByRole('button', { name: 'Open the letter' })).toBeNull();
    });

    test('can be opened without a reload at the opening time', async () => {
        const { services } = await launchBeforeOpening(200);
        await screen.findByRole('timer');

        services.server.getTimeMs = () => Date.parse(opensAt);

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('stays on screen when the phone is offline at that time', async () => {
        const { services } = await launchBeforeOpening(200);
        await screen.findByRole('timer');

        services.connectivity.setOnline(false);

        expect(await screen.findByText(/Trying again/)).toBeOnTheScreen();
    });

    test('shows the error of a revoke during the countdown', async () => {
        const { services, id } = await launchBeforeOpening(200);
        await screen.findByRole('timer');

        services.server.letters.get(id).revoked = true;

        expect(await screen.findByText('The sender took it back.')).toBeOnTheScreen();
    });

    test('Add to Calendar opens an event with the time and the link', async () => {
        const { user, services, link } = await launchBeforeOpening(HOUR_MS);
        const { openedFiles } = services.documentViewer;

        await pressControl(user, 'Add to Calendar');

        await waitFor(() => expect(openedFiles).toMatchObject([{ mimeType: 'text/calendar' }]));
        const lines = new TextDecoder().decode(openedFiles[0].bytes).replaceAll('\r\n ', '').split('\r\n');
        expect(lines).toEqual(expect.arrayContaining([`URL:${link}`, `DTSTART:${opensAt.replace(/[-:]|\.000/g, '')}`]));
    });

    test('Add to Calendar shows an error on a phone without a calendar app', async () => {
        const { user, services } = await launchBeforeOpening(HOUR_MS);
        services.documentViewer.setHasViewer(false);

        await pressControl(user, 'Add to Calendar');

        expect(await screen.findByText(/No calendar app/)).toBeOnTheScreen();
    });
});

describe('a letter with a password', () => {
    const encryptionOptions = { password: 'blue door', passwordHint: 'Our first house' };

    async function enterPassword(user, password) {
        await fillField(user, 'Password', password);
        await pressControl(user, 'Unlock');
    }

    test('shows the hint', async () => {
        await launchFromLink({ encryptionOptions });

        expect(await screen.findByText('Hint: Our first house')).toBeOnTheScreen();
    });

    test('a press on the envelope prompts for the password', async () => {
        const { user } = await launchFromLink({ encryptionOptions });

        await pressControl(user, 'Open the letter');

        expect(await screen.findByText('Enter the password to open it.')).toBeOnTheScreen();
    });

    test('a wrong password shows an error and does not increment openCount', async () => {
        const { user, services, id } = await launchFromLink({ encryptionOptions });

        await enterPassword(user, 'red door');

        expect(await screen.findByText('That is not the password. Try again.')).toBeOnTheScreen();
        expect(services.server.letters.get(id).openCount).toBe(0);
    });
});

describe("the writer's preview", () => {
    async function openPreview(...buttonNames) {
        const options = { to: 'Grandma', opensAt, hasPassword: true, passwordHint: 'Our first house', canKeep: false };
        const { user } = await openLetter(createTestLetter(options));
        await pressButtons(user, ['Send', 'Preview', ...buttonNames]);
    }

    test('starts with the countdown', async () => {
        await openPreview();

        expect(await screen.findByText(/1 March 2100 at 18:30/)).toBeOnTheScreen();
    });

    test('shows the names and the hint after Skip the wait', async () => {
        await openPreview('Skip the wait');

        expect(await screen.findByHintText(/^To Grandma\. Classic/)).toBeOnTheScreen();
        expect(screen.getByText('Hint: Our first house')).toBeOnTheScreen();
    });

    test('shows the pages after Unlock', async () => {
        await openPreview('Skip the wait', 'Unlock');

        expect(await screen.findByText(/not keep a copy/)).toBeOnTheScreen();
        expect(screen.getByText('The garden is in bloom.')).toBeOnTheScreen();
    });
});
