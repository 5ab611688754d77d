import { screen, waitFor } from '@testing-library/react-native';

import { ticketRevealTool } from '..';
import { dragOnCanvas, getEditorState, openTab, openTool, saveCreation } from '../../../../test/editor/editorActions';
import { getMeanDifference } from '../../../../test/pixels/measurePixels';
import { readGif } from '../../../../test/pixels/readGif';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { storeTestTicket } from '../../../../test/tickets/ticketFactories';
import { CLEARED_PROGRESS, SCRATCHED_PROGRESS } from '../revealTimeline';

const WHOLE_CARD_ZIGZAG = Array.from({ length: 20 }, (_, index) => ({ x: index / 19, y: index % 2 }));

function expectPreviewProgress(expectedProgress) {
    return waitFor(() => expect(getEditorState().view.animationProgress).toBeCloseTo(expectedProgress));
}

describe('a short drag', () => {
    let services;

    beforeEach(async () => {
        ({ services } = await openTool(ticketRevealTool));
        await expectPreviewProgress(0);
        await dragOnCanvas({ x: 0.2, y: 0.4 }, { x: 0.6, y: 0.7 });
    });

    test('adds a stroke along its path', () => {
        expect(getEditorState().params.strokes[0].at(-1)).toEqual({ x: expect.closeTo(0.6), y: expect.closeTo(0.7) });
    });

    test('pauses the preview at SCRATCHED_PROGRESS', async () => {
        await expectPreviewProgress(SCRATCHED_PROGRESS);
    });

    test('plays the selection haptic', () => {
        expect(services.haptics.playedEffects.at(-1)).toBe('selection');
    });
});

test('a drag over most of the foil clears it with one success haptic', async () => {
    const { services } = await openTool(ticketRevealTool);

    await dragOnCanvas(...WHOLE_CARD_ZIGZAG);

    await expectPreviewProgress(CLEARED_PROGRESS);
    expect(services.haptics.playedEffects.filter(effect => effect === 'success')).toHaveLength(1);
});

test.each(['Undo', 'Cover again'])('one press of %s restores the foil that a drag cleared', async buttonName => {
    const { user } = await openTool(ticketRevealTool);
    await openTab(user, 'Scratch');
    await dragOnCanvas(...WHOLE_CARD_ZIGZAG);
    await expectPreviewProgress(CLEARED_PROGRESS);

    await pressControl(user, buttonName);

    await expectPreviewProgress(0);
});

test('Scratch for me clears the foil without a drag', async () => {
    const { user } = await openTool(ticketRevealTool);
    await openTab(user, 'Scratch');

    await pressControl(user, 'Scratch for me');

    await expectPreviewProgress(CLEARED_PROGRESS);
});

test('Export requires a hidden picture', async () => {
    const { user } = await openTool(ticketRevealTool);

    await pressControl(user, 'Export');

    expect(await screen.findByText('Choose a ticket or a photo to hide first.')).toBeOnTheScreen();
});

test('a saved ticket exports as a GIF with long first and last frames', async () => {
    const services = createTestServices();
    await storeTestTicket(services);
    const { user } = await openTool(ticketRevealTool, { services });
    await pressControl(user, 'A saved ticket');
    await pressControl(user, /^Photo Ticket, /);
    await screen.findByRole('button', { name: 'Scratch for me' });

    const creation = await saveCreation(user, services);

    const { frames } = readGif(await services.mediaStore.readFile(creation.outputUri));
    expect(getMeanDifference(frames[0], frames.at(-1))).toBeGreaterThan(15);
    expect(Math.min(frames[0].delayMs, frames.at(-1).delayMs)).toBeGreaterThan(1000);
});
