import { FlatList } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../../../test/emitAppState';
import { createLetterContent, createPage, MARKUP_TEXTS } from '../../../../test/letters/contentFactories';
import { renderLetters } from '../../../../test/letters/letterScreens';
import { publishLetter } from '../../../../test/letters/publishLetter';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

// The last step sets the animation's duration. The acceptance tests play it in full.
jest.mock('~/letters/openingAnimation', () => {
    const actual = jest.requireActual('~/letters/openingAnimation');
    return { ...actual, OPENING_STEPS: { ...actual.OPENING_STEPS, fadeOut: { startMs: 0, endMs: 1 } } };
});

function findEnvelope() {
    return screen.findByRole('button', { name: 'Open the letter' });
}

async function launchFromLink({ alterLink = link => link, services = createTestServices(), ...fields } = {}) {
    const { id, link } = await publishLetter(services, fields);
    services.links.setInitialUrl(alterLink(link));
    return { id, link, ...(await renderApp({ services })) };
}

async function readLetter(content = createLetterContent()) {
    const app = await launchFromLink({ content });
    await pressControl(app.user, 'Open the letter');
    await screen.findByRole('heading', { name: content.title });
    return app;
}

async function showOpenLetter(services = createTestServices()) {
    const { user } = await renderLetters({ services });
    await pressControl(user, 'Open a letter');
    await screen.findByRole('heading', { name: 'Recently opened' });
    return { user, services, ...(await publishLetter(services)) };
}

async function showScanner(services) {
    const app = await showOpenLetter(services);
    await pressControl(app.user, 'Scan a QR code');
    await screen.findByRole('button', { name: 'Use a link instead' });
    return app;
}

describe('the reader', () => {
    test('shows no text and counts no open until the envelope is pressed', async () => {
        const { user, services, id } = await launchFromLink();
        const envelope = await findEnvelope();
        expect(screen.queryByText(/Spring|garden/, { includeHiddenElements: true })).toBeNull();
        expect(services.server.letters.get(id).openCount).toBe(0);

        await user.press(envelope);

        expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
        expect(services.server.letters.get(id).openCount).toBe(1);
    });

    test('marks a page that continues below until its end is in view', async () => {
        await readLetter();
        const sheet = screen.UNSAFE_getByType(FlatList);
        fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 400 } } });
        fireEvent(sheet, 'contentSizeChange', 300, 900);
        expect(screen.getByTestId('more-text-mark')).toBeOnTheScreen();

        fireEvent.scroll(sheet, { nativeEvent: { contentOffset: { y: 500 } } });

        expect(screen.queryByTestId('more-text-mark')).toBeNull();
    });

    test('counts a double tap once', async () => {
        const { services, id } = await launchFromLink();
        const envelope = await findEnvelope();

        fireEvent.press(envelope);
        fireEvent.press(envelope);

        await screen.findByRole('heading', { name: 'Spring' });
        expect(services.server.letters.get(id).openCount).toBe(1);
    });

    test('shows the letter when counting the open and saving the link both fail', async () => {
        const { user, services } = await launchFromLink();
        const envelope = await findEnvelope();
        services.server.setFailureCode('offline');
        services.keyValueStore.setDiskFull(true);

        await user.press(envelope);

        expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
    });

    test('turns pages in both directions and stops at the last', async () => {
        const { user } = await readLetter(
            createLetterContent({ pages: ['One', 'Two', 'Three'].map(text => createPage(text)) }),
        );

        await pressControl(user, 'Next page');
        await pressControl(user, 'Next page');
        expect(await screen.findByText('Three')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
        await pressControl(user, 'Previous page');

        expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
        expect(screen.queryByText(/^(One|Three)$/)).toBeNull();
    });

    test('shows markup in the title and body as text', async () => {
        await readLetter(createLetterContent({ title: MARKUP_TEXTS[0], pages: [createPage(MARKUP_TEXTS[1])] }));

        expect(screen.getByText(MARKUP_TEXTS[1])).toBeOnTheScreen();
    });

    test('gives each selectable paragraph its own direction', async () => {
        const texts = ['مرحبا بالعالم', 'שלום עולם', '你好世界 🌷', 'w'.repeat(300)];
        await readLetter(createLetterContent({ pages: [createPage('', ...texts)], stationeryId: 'ruled' }));

        const [, ...paragraphs] = screen.getAllByRole(/text|heading/).filter(element => element.props.selectable);

        for (const [index, writingDirection] of ['rtl', 'rtl', 'ltr', 'ltr'].entries()) {
            expect(paragraphs[index]).toHaveTextContent(texts[index]);
            expect(paragraphs[index]).toHaveStyle({ writingDirection });
        }
    });

    test('shows a PRO envelope to a free user, and the default for an unknown palette', async () => {
        await launchFromLink({ content: createLetterContent({ envelopeId: 'starlight', paletteId: 'newer-palette' }) });

        expect(await screen.findByHintText('Starlight envelope in Ivory')).toBeOnTheScreen();
    });

    test.each([
        ['a revoked letter', { revoked: true, ciphertext: '' }, 'Letter no longer available', /took it back/],
        ['an expired letter', { expiresAt: '2020-01-01T00:00:00Z' }, 'Letter no longer available', /has expired/],
        [
            'an unknown id',
            { alterLink: link => link.replace(/.{22}#/, `${'A'.repeat(22)}#`) },
            'Letter no longer available',
            /was deleted/,
        ],
        ['a link without its fragment', { alterLink: link => link.split('#')[0] }, 'This link is incomplete', /whole link/],
        [
            'a link without its id',
            { alterLink: link => link.replace(/.{22}#.*/, '') },
            'This link is incomplete',
            /whole link/,
        ],
        ['an altered ciphertext', { ciphertext: 'A'.repeat(64) }, 'This letter can’t be decrypted', /key doesn’t match/],
    ])('explains %s and offers no Retry', async (description, options, expectedHeading, expectedText) => {
        await launchFromLink(options);

        expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Retry|Open the letter/ })).toBeNull();
    });

    test('Retry loads the letter once the connection is back', async () => {
        const services = createTestServices();
        services.connectivity.setOnline(false);
        const { user } = await launchFromLink({ services });
        await screen.findByRole('heading', { name: 'No connection' });

        services.connectivity.setOnline(true);
        await pressControl(user, 'Retry');

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test.each([
        ['timeout', 'No connection'],
        ['server-error', 'The letter didn’t load'],
    ])('offers Retry after a %s', async (failureCode, expectedHeading) => {
        const services = createTestServices();
        services.server.setFailureCode(failureCode);

        await launchFromLink({ services });

        expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });
});

describe('a link that arrives while the app runs', () => {
    test('opens the reader, which a later URL of another kind does not replace', async () => {
        const { services } = await renderApp();

        services.links.emitUrl((await publishLetter(services)).link);
        services.links.emitUrl('deckle://oauth-callback?code=1');

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('is fetched again when its letter is already open', async () => {
        const { services, id, link } = await readLetter();
        services.server.letters.get(id).revoked = true;

        services.links.emitUrl(link);

        expect(await screen.findByText('The sender took it back.')).toBeOnTheScreen();
    });
});

describe('Open a letter', () => {
    test('Paste opens the link inside a copied message', async () => {
        const { user, services, link } = await showOpenLetter();
        await services.clipboard.copyText(`For you (${link.replace('#', '?utm_source=chat#')}).`);

        await pressControl(user, 'Paste');

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('text without a link gets an error at the field', async () => {
        const { user } = await showOpenLetter();

        await user.paste(screen.getByLabelText('Letter link'), 'https://example.com');
        await pressControl(user, 'Open link');

        expect(await screen.findByText(/isn’t a letter link/)).toBeOnTheScreen();
    });
});

describe('recently opened', () => {
    async function readLetterAndRestart() {
        const { services, link } = await readLetter();
        screen.unmount();
        services.links.setInitialUrl(null);
        return { ...(await showOpenLetter(services)), link };
    }

    function readStoredText({ keyValueStore }) {
        return [...keyValueStore.items.values()].join();
    }

    test('stores the link and no content', async () => {
        const { services, link } = await readLetter();

        expect(readStoredText(services)).toContain(link);
        expect(readStoredText(services)).not.toMatch(/Spring|garden/);
    });

    test('opens a letter again after a restart', async () => {
        const { user } = await readLetterAndRestart();

        await pressControl(user, /^Classic envelope, opened/);

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('Remove asks first and then deletes the link', async () => {
        const { user, services, link } = await readLetterAndRestart();

        await pressControl(user, /^Remove the letter/);
        await pressControl(user, 'Remove');

        expect(await screen.findByText(/Letters you open will wait here/)).toBeOnTheScreen();
        expect(readStoredText(services)).not.toContain(link);
    });
});

describe('the scanner', () => {
    function countErrorHaptics({ haptics }) {
        return haptics.playedEffects.filter(effect => effect === 'error').length;
    }

    test("asks for the camera and opens a letter's code", async () => {
        const services = createTestServices();
        services.camera.setPermission('undetermined');
        const { link } = await showScanner(services);

        services.camera.emitCode(link);

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('reports another code once while it stays in view, and again after it was away', async () => {
        const { services } = await showScanner();
        function emitCodeAt(timeMs) {
            const clock = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
            services.camera.emitCode('https://example.com');
            clock.mockRestore();
        }

        [0, 1000, 2000, 3000, 4000, 5000].forEach(emitCodeAt);
        expect(countErrorHaptics(services)).toBe(1);
        emitCodeAt(8000);

        expect(countErrorHaptics(services)).toBe(2);
        expect(await screen.findByText('That code isn’t a Deckle letter')).toBeOnTheScreen();
    });

    test('switches the torch on', async () => {
        const { user } = await showScanner();

        await pressControl(user, 'Torch', 'switch');

        expect(await screen.findByTestId('scanner-torch-on')).toBeOnTheScreen();
    });

    test('links to the settings when the camera is denied, and starts after access is granted there', async () => {
        const services = createTestServices();
        services.camera.setPermission('denied');
        const { user } = await showScanner(services);

        await pressControl(user, 'Open Settings');
        await waitFor(() => expect(services.links.openedUrls).toEqual(['app-settings:']));
        services.camera.setPermission('granted');
        emitAppState('active');

        expect(await screen.findByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
    });
});
