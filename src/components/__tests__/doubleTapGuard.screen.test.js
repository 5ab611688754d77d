import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { showToast } from '~/global/toast';
import { photoTicketTool } from '~/tools/photoTicket';
import { addGuestItems } from '~/tools/photoTicket/guests/guestItems';

import {
    addLibraryPhotos,
    choosePhotos,
    getEditor,
    openTab,
    openTool,
    runWithPreviewFrame,
} from '../../../test/editor/editorActions';
import { limitRenderSize } from '../../../test/editor/limitRenderSize';
import { createPage } from '../../../test/letters/contentFactories';
import { createTestLetter } from '../../../test/letters/letterFactories';
import { openLetter } from '../../../test/letters/letterScreens';
import { createScenePhoto } from '../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { renderWithServices } from '../../../test/renderWithServices';
import DoubleTapGuard from '../controls/DoubleTapGuard';
import LetterRowList from '../letters/LetterRowList';
import Overlay from '../overlays/Overlay';
import OverlayHost from '../overlays/OverlayHost';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../test/letters/FakePaperEditor'));

const PHOTO_COUNT = 3;
const RENDER_EDGE_PX = 16;

function countGuards() {
    return screen.queryAllByTestId('double-tap-guard').length;
}

function advanceTime(durationMs) {
    act(() => jest.advanceTimersByTime(durationMs));
}

describe('with fake timers', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test.each([
        [300, 1],
        [400, 0],
    ])('%i ms after it mounts, DoubleTapGuard renders %i views', (elapsedMs, expectedCount) => {
        renderWithServices(<DoubleTapGuard />);

        advanceTime(elapsedMs);

        expect(countGuards()).toBe(expectedCount);
    });

    const renderHost = isOpen => <OverlayHost>{isOpen && <Overlay />}</OverlayHost>;
    const renderList = ids => <LetterRowList data={ids.map(id => ({ id }))} renderItem={() => null} />;

    test.each([
        ['an overlay opens', renderHost(false), renderHost(true)],
        ['an overlay closes', renderHost(true), renderHost(false)],
        ['a row leaves a list of letters', renderList(['a', 'b']), renderList(['b'])],
    ])('a guard mounts when %s', (_, initialElement, nextElement) => {
        renderWithServices(initialElement);
        advanceTime(1000);

        screen.rerender(nextElement);

        expect(countGuards()).toBe(1);
    });
});

test('a guard mounts when another screen opens', async () => {
    await renderApp();
    await waitFor(() => expect(countGuards()).toBe(0));

    fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

    expect(countGuards()).toBe(1);
});

test("a guard mounts when a toast's action is pressed", async () => {
    await renderApp();
    act(() => showToast('Deleted', { label: 'Undo', onPress: () => {} }));
    await waitFor(() => expect(countGuards()).toBe(0));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(countGuards()).toBe(1);
});

test.each([
    ['a batch', 'Instant Journal', 'Photo'],
    ['a sequence', 'Motion Card', 'Frames'],
])('a guard mounts when a photo is removed from %s', async (_, toolTitle, tabTitle) => {
    const { user, services } = await renderApp();
    addLibraryPhotos(services, Array(PHOTO_COUNT).fill(createScenePhoto()));
    limitRenderSize(RENDER_EDGE_PX);
    await pressControl(user, toolTitle);
    await choosePhotos(user, PHOTO_COUNT);
    await openTab(user, tabTitle);
    await waitFor(() => expect(countGuards()).toBe(0));

    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(countGuards()).toBe(1);
});

test('a guard mounts when a guest is removed', async () => {
    const { user } = await openTool(photoTicketTool);
    const guests = ['A1', 'A2', 'A3'].map(seat => ({ name: `Guest ${seat}`, seat }));
    await runWithPreviewFrame(() => addGuestItems(getEditor().session, guests));
    await openTab(user, 'Guests');
    await waitFor(() => expect(countGuards()).toBe(0));

    fireEvent.press(screen.getByRole('button', { name: 'Remove guest' }));

    expect(countGuards()).toBe(1);
});

test('a guard mounts when a page of a letter is removed', async () => {
    await openLetter(createTestLetter({ pages: [createPage(''), createPage('Two'), createPage('Three')] }));
    await waitFor(() => expect(countGuards()).toBe(0));

    fireEvent.press(screen.getByRole('button', { name: 'Remove page' }));

    expect(countGuards()).toBe(1);
});
