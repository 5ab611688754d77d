import { screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '~/global/fonts';
import { parseLetterLink } from '~/letters/link';
import { resolveLetterTheme } from '~/letters/themes';

import { createPage, createParagraph, createText } from '../letters/contentFactories';
import { createTestLetter } from '../letters/letterFactories';
import { renderLetters, sendOpenLetter } from '../letters/letterScreens';
import { changeKeyCharacter } from '../letters/publishLetter';
import { pressControl, restartApp } from '../renderApp';
import { createEmulatorAccount } from '../services/createEmulatorAccount';
import { createEmulatorTestServices } from '../services/createEmulatorTestServices';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../letters/FakePaperEditor'));

const LETTER = createTestLetter({
    envelopeId: 'airmail',
    paletteId: 'sage',
    pages: [
        createPage(createParagraph('Dear ', createText('friend', 'bold'))),
        createPage(createParagraph(createText('Lilac', 'highlight'), ' is out')),
    ],
});

async function sendLetter() {
    const services = createEmulatorTestServices();
    await services.auth.signIn(await createEmulatorAccount());
    const { user } = await renderLetters({ services, letters: [LETTER] });
    await pressControl(user, LETTER.title);
    return sendOpenLetter(user);
}

function launchSecondDevice(link) {
    const services = createEmulatorTestServices();
    services.links.setInitialUrl(link);
    return restartApp(services);
}

test('acceptance check 6: a second device without an account shows the same envelope, palette and pages', async () => {
    const { colors } = resolveLetterTheme(LETTER).palette;
    const link = await sendLetter();
    const { user, services } = await launchSecondDevice(link);
    const recordLetterOpen = jest.spyOn(services.sharedLetters, 'recordLetterOpen');

    await user.press(await screen.findByHintText('Airmail envelope in Sage'));

    expect(await screen.findByRole('heading', { name: 'Spring' })).toHaveStyle({ color: colors.accent });
    expect(screen.getByText('Dear friend')).toHaveStyle({ color: colors.ink });
    expect(screen.getByText('friend')).toHaveStyle({ fontFamily: FONT_FAMILIES.letterBold });
    await pressControl(user, 'Next page');
    expect(await screen.findByText('Lilac')).toHaveStyle({ backgroundColor: colors.highlight });
    await recordLetterOpen.mock.results[0].value;
    expect(await services.sharedLetters.getSharedLetter(parseLetterLink(link).id)).toMatchObject({ openCount: 1 });
});

test('acceptance check 7: one changed character of the key shows a decryption error and no content', async () => {
    await launchSecondDevice(changeKeyCharacter(await sendLetter()));

    expect(await screen.findByRole('heading', { name: 'This letter can’t be decrypted' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open the letter' })).toBeNull();
    expect(screen.queryByText(/Spring|friend|Lilac/, { includeHiddenElements: true })).toBeNull();
});
