import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, SETTINGS_RECORD } from '~/storage/settingsRecord';

import { pressControl, renderApp } from '../renderApp';
import { createTestServices } from '../services/createTestServices';
import { createTestLetter, storeLetters } from './letterFactories';

const LETTER_MODE_RECORD = { recordType: SETTINGS_RECORD, record: { ...DEFAULT_SETTINGS, homeMode: 'letters' } };

/** Starts the app in its letter mode with `letters` stored, and waits for the collection. */
export async function renderLetters({ letters = [], services = createTestServices({ isSignedIn: true }) } = {}) {
    await storeLetters(services, letters);
    const app = await renderApp({ services, records: [LETTER_MODE_RECORD] });
    await screen.findByRole('button', { name: 'New letter' });
    return app;
}

/** Opens the collection's tab `tabTitle`. Its role differs between the platforms, so it is found by its label. */
export async function openTab(user, tabTitle) {
    await user.press(await screen.findByLabelText(tabTitle));
}

/** Returns the titles of the rows on screen. */
export function listRowTitles() {
    return screen
        .queryAllByRole('button', { name: /^Delete ./ })
        .map(button => button.props.accessibilityLabel.replace('Delete ', ''));
}

/** Opens the tab `tabTitle` and returns the titles of its rows. */
export async function listLetterTitles(user, tabTitle) {
    await openTab(user, tabTitle);
    return listRowTitles();
}

/** Replaces the text of the field with `label`. */
export async function fillField(user, label, text) {
    await user.paste(await screen.findByLabelText(label), text);
}

/** Waits for the Share screen and returns the link that it shows. */
export async function findShownLink() {
    return (await screen.findByText(/#k=/)).props.children;
}

/** Sends the letter that is open in the editor, signed in, and returns its link. */
export async function sendOpenLetter(user) {
    await pressControl(user, 'Send');
    await pressControl(user, 'Seal and send');
    return findShownLink();
}

/** Revokes the letter on the Share screen. */
export async function revokeShownLetter(user) {
    await pressControl(user, 'Revoke');
    await pressControl(user, 'Revoke letter');
}

/** Returns the letter records in the in-memory storage of `services`. */
export function readStoredLetters({ keyValueStore }) {
    return [...keyValueStore.items].filter(([key]) => key.startsWith('letter:')).map(([, json]) => JSON.parse(json));
}

/** Starts the app with `letter` stored, and opens it. */
export async function openLetter(letter = createTestLetter(), services = undefined) {
    const app = await renderLetters({ letters: [letter], services });
    await pressControl(app.user, letter.title || 'Untitled');
    return app;
}
