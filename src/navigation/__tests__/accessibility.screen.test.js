import { Pressable, Switch, TextInput } from 'react-native';
import Slider from '@react-native-community/slider';
import { render, screen } from '@testing-library/react-native';

import { addLibraryPhotos } from '../../../test/editor/editorActions';
import { limitRenderSize } from '../../../test/editor/limitRenderSize';
import { expectAccessibleControls } from '../../../test/expectAccessibleControls';
import { createLetterContent, createPage } from '../../../test/letters/contentFactories';
import {
    createSentLetter,
    createServerDocument,
    createTestLetter,
    storeKeptLetter,
    storeLetters,
} from '../../../test/letters/letterFactories';
import { publishLetter } from '../../../test/letters/publishLetter';
import { createScenePhoto } from '../../../test/pixels/photoFactories';
import { renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';
import { storeTestStamp, storeTestTicket } from '../../../test/tickets/ticketFactories';
import { createTestClip } from '../../../test/video/createTestClip';
import { ROUTES } from '../routes';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../test/letters/FakePaperEditor'));

const RENDER_EDGE_PX = 32;

// Each path lists the labels to press from Home. Its last label is only awaited: it shows that the screen has loaded.
const PATHS_BY_ROUTE = {
    home: ['Letters', 'New letter'],
    toolEditor: ['Palette Card', /^Library photo/, 'Export', 'Save to Photos and Album'],
    toolChooser: ['Album', /^Stamp Studio, /, 'Continue in…', 'Postcard'],
    album: ['Album', 'Select', /^Stamp Studio, /, 'Delete selected'],
    recentlyDeleted: ['Album', /^Stamp Studio, /, 'Delete creation', 'Recently Deleted', 'Tulips', 'Delete now', 'Cancel'],
    creationViewer: ['Album', /^Stamp Studio, /, 'Edit again'],
    livePhoto: ['Video to Live Photo', 'Choose a video', 'Save live photo'],
    scanAndVerify: ['Scan & Verify', 'Type the code', 'Check code'],
    ticketStubs: ['Ticket Stubs', /^Midsummer/, 'Rename', 'Save name'],
    ticketEvent: ['Ticket Stubs', /^Midsummer/, 'Add guests or print', 'Door list', 'Close', 'Print', 'Share PDF'],
    stampCollection: ['Stamp Collection', /^Tulips/, 'Rename'],
    letterEditor: ['Letters', 'Drafts', 'Spring', 'Stationery', 'Close', 'Send', 'Seal and send'],
    sentLetter: ['Letters', 'Sent', 'Autumn', 'Edit a copy'],
    letterShare: ['Letters', 'Sent', 'Autumn', 'Share', 'Copy link'],
    unmatchedLinks: ['Letters', 'Sent', /links? from/, /^Revoke/],
    letterPreview: ['Letters', 'Drafts', 'Spring', 'Send', 'Preview', 'Open the letter', 'Larger text'],
    letterReader: ['Letters', 'Received', 'Paste link', 'Open the letter', 'Next page'],
    received: ['Letters', 'Received', 'Delete Winter'],
    keptLetter: ['Letters', 'Received', 'Winter', 'Write back'],
    letterScanner: ['Letters', 'Received', 'Scan code', 'Torch'],
    signIn: ['Settings', 'Sign out', 'Yes, sign out', 'Sign in', 'Show password'],
    support: ['Glass Calendar, needs PRO', 'Restore purchase'],
    settings: ['Settings', 'Sign out'],
    deleteAccount: ['Settings', 'Delete account', 'Delete my account'],
    letterBackup: ['Settings', /^Letter backup/, 'Create backup'],
    privacyPolicy: ['Settings', 'Privacy policy', 'Back'],
    logViewer: ['Settings', 'App log', 'Back'],
    notices: ['Settings', 'Open-source notices', '@babel/runtime, MIT', 'Close'],
};

async function createPopulatedServices() {
    const services = createTestServices({ isSignedIn: true });
    addLibraryPhotos(services, [createScenePhoto()]);
    services.mediaPicker.queueVideo({ bytes: await createTestClip({ seconds: 3 }) });
    const content = createLetterContent({ pages: [createPage('One'), createPage('Two')] });
    await services.clipboard.copyText((await publishLetter(services, { content })).link);
    await storeLetters(services, [createTestLetter({ title: 'Spring' }), createSentLetter({ title: 'Autumn' })]);
    services.server.letters.set('unmatched', createServerDocument(createSentLetter()));
    await storeKeptLetter(services, { title: 'Winter' });
    await storeTestTicket(services);
    await storeTestStamp(services);
    return services;
}

test.each(Object.keys(ROUTES))('every control on the path to %s has a role and a label', async routeKey => {
    const path = PATHS_BY_ROUTE[routeKey];
    const { user } = await renderApp({ services: await createPopulatedServices() });
    limitRenderSize(RENDER_EDGE_PX);

    for (const [stepIndex, label] of path.entries()) {
        const control = await screen.findByLabelText(label);
        expectAccessibleControls();
        if (stepIndex < path.length - 1) {
            await user.press(control);
        }
    }
});

test.each([
    ['a pressable without a role', () => <Pressable aria-label="Undo" />],
    ['a button without a label', () => <Pressable role="button" />],
    ['a field without a label', () => <TextInput />],
    ['a switch without a label', () => <Switch />],
    ['a slider without a label', () => <Slider />],
])('expectAccessibleControls rejects %s', (description, renderControl) => {
    render(
        <>
            <Pressable role="button" aria-label="Back" />
            {renderControl()}
        </>,
    );

    expect(expectAccessibleControls).toThrow('toEqual');
});
