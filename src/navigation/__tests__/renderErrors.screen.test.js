import { screen } from '@testing-library/react-native';

import AppDialog from '~/components/overlays/AppDialog';
import Album from '~/pages/album/Album';
import LetterCollection from '~/pages/letters/LetterCollection';

import { pressControl, renderApp, restartApp } from '../../../test/renderApp';

jest.mock('~/pages/album/Album', () => ({ __esModule: true, default: jest.fn() }));
jest.mock('~/pages/letters/LetterCollection', () => ({ __esModule: true, default: jest.fn() }));

function FailingContent() {
    throw new Error('render failed');
}

beforeEach(() => {
    // React reports every caught render error on the console.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    LetterCollection.mockImplementation(FailingContent);
});

afterEach(() => jest.restoreAllMocks());

test.each([
    ['a screen', <FailingContent key="screen" />],
    [
        'a dialog',
        <AppDialog key="dialog" title="Question">
            <FailingContent />
        </AppDialog>,
    ],
])('Settings can be opened after an error in %s', async (description, content) => {
    Album.mockReturnValue(content);
    const { user } = await renderApp();

    await pressControl(user, 'Album');
    await pressControl(user, 'Open Settings');

    expect(await screen.findByRole('button', { name: 'App log' })).toBeOnTheScreen();
});

test('a stored mode that fails at every launch can be changed', async () => {
    const firstRun = await renderApp();
    await pressControl(firstRun.user, 'Letters', 'radio');
    const { user } = await restartApp(firstRun.services);
    await screen.findByRole('button', { name: 'Open Settings' });

    await pressControl(user, 'Creative', 'radio');

    expect(await screen.findByRole('button', { name: 'Album' })).toBeOnTheScreen();
});
