import { FlatList, StyleSheet } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { encodeJson, encryptBytes } from '~/letters/aesGcm';
import { parseLetterLink } from '~/letters/link';

import { createLetterContent, createPage, MARKUP_TEXTS } from '../../../../test/letters/contentFactories';
import { publishLetter } from '../../../../test/letters/publishLetter';
import { findEnvelope, launchFromLink, readLetter } from '../../../../test/letters/readerScreens';
import { pressButtonTwice, pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

jest.mock('~/letters/openingAnimation', () => require('../../../../test/letters/shortOpeningAnimation'));

describe('the reader', () => {
    test('renders no text and does not increment openCount before the envelope is pressed', async () => {
        const { services, id } = await launchFromLink();

        await findEnvelope();

        expect(screen.queryByText(/Spring|garden/, { includeHiddenElements: true })).toBeNull();
        expect(services.server.letters.get(id).openCount).toBe(0);
    });

    describe('on a page that overflows', () => {
        async function openLongPage() {
            await readLetter();
            const paragraphList = screen.UNSAFE_getByType(FlatList);
            fireEvent(paragraphList, 'layout', { nativeEvent: { layout: { height: 400 } } });
            fireEvent(paragraphList, 'contentSizeChange', 300, 900);
            return paragraphList;
        }

        test('shows the overflow indicator', async () => {
            await openLongPage();

            expect(screen.getByTestId('more-text-mark')).toBeOnTheScreen();
        });

        test('hides the overflow indicator after a scroll to the end', async () => {
            fireEvent.scroll(await openLongPage(), { nativeEvent: { contentOffset: { y: 500 } } });

            expect(screen.queryByTestId('more-text-mark')).toBeNull();
        });
    });

    test('increments openCount once on a double tap', async () => {
        const { services, id } = await launchFromLink();

        await pressButtonTwice('Open the letter');

        await screen.findByRole('heading', { name: 'Spring' });
        expect(services.server.letters.get(id).openCount).toBe(1);
    });

    test('shows the letter when incrementing openCount and saving the link both fail', async () => {
        const services = createTestServices();
        services.keyValueStore.setDiskFull(true);
        const { user } = await launchFromLink({ services });
        const envelope = await findEnvelope();
        services.server.setFailureCode('offline');

        await user.press(envelope);

        expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
    });

    describe('on the last of three pages', () => {
        async function openLastPage() {
            const { user } = await readLetter(
                createLetterContent({ pages: ['One', 'Two', 'Three'].map(text => createPage(text)) }),
            );
            await pressControl(user, 'Next page');
            await pressControl(user, 'Next page');
            await screen.findByText('Three');
            return user;
        }

        test('disables Next page', async () => {
            await openLastPage();

            expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
        });

        test('Previous page shows only the second page', async () => {
            const user = await openLastPage();

            await pressControl(user, 'Previous page');

            expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
            expect(screen.queryByText(/^(One|Three)$/)).toBeNull();
        });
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

    test('shows a PRO envelope to a free user', async () => {
        await launchFromLink({ content: createLetterContent({ envelopeId: 'starlight' }) });

        expect(await screen.findByHintText('Starlight envelope in Ivory')).toBeOnTheScreen();
    });

    test('shows the default palette for an unknown paletteId', async () => {
        await launchFromLink({ content: createLetterContent({ paletteId: 'newer-palette' }) });

        expect(await screen.findByHintText('Classic envelope in Ivory')).toBeOnTheScreen();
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
    ])('shows the error for %s without Retry', async (description, options, expectedHeading, expectedText) => {
        await launchFromLink(options);

        expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Retry|Open the letter/ })).toBeNull();
    });

    test.each([
        ['This letter needs a newer Deckle', { version: 3 }],
        ['This letter can’t be shown', createLetterContent({ pages: [createPage(`a${'\u0301'.repeat(1000)}`)] })],
    ])('shows "%s" for a plaintext that it rejects', async (expectedHeading, plaintext) => {
        const { services } = await renderApp();
        const { id, link } = await publishLetter(services);
        const keyBytes = services.crypto.decodeBase64Url(parseLetterLink(link).key);
        Object.assign(services.server.letters.get(id), await encryptBytes(services.crypto, keyBytes, encodeJson(plaintext)));

        services.links.emitUrl(link);

        expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    });

    test('keeps the text size after a restart', async () => {
        const { user, services } = await readLetter();
        const findParagraph = async () => (await screen.findAllByRole('text', { name: /garden/ })).at(0);
        const { fontSize } = StyleSheet.flatten((await findParagraph()).props.style);
        await pressControl(user, 'Smaller text');

        await restartApp(services);
        await pressControl(user, 'Open the letter');

        expect(await findParagraph()).toHaveStyle({ fontSize: fontSize * 0.85 });
        expect(screen.getByRole('button', { name: 'Smaller text' })).toBeDisabled();
    });

    test('Retry loads the letter after a reconnection', async () => {
        const services = createTestServices();
        services.connectivity.setOnline(false);
        const { user } = await launchFromLink({ services });
        await screen.findByRole('heading', { name: 'No connection' });

        services.connectivity.setOnline(true);
        await pressControl(user, 'Retry');

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test.each(['timeout', 'server-error'])('shows Retry after a %s', async failureCode => {
        const services = createTestServices();
        services.server.setFailureCode(failureCode);

        await launchFromLink({ services });

        expect(await screen.findByRole('heading', { name: 'Deckle isn’t answering' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });
});

describe('a link that arrives while the app runs', () => {
    test('opens the reader, which a later unrelated URL does not replace', async () => {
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
