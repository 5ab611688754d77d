import { fireEvent, screen } from '@testing-library/react-native';

import { bubbleStampTool } from '~/tools/bubbleStamp';
import { customSignatureTool } from '~/tools/customSignature';

import {
    choosePhotos,
    dragOnCanvas,
    fireGesture,
    getEditorState,
    openTab,
    openTool,
    pinchCanvas,
    saveCreation,
    tapCanvas,
    waitForEditor,
} from '../../../../../test/editor/editorActions';
import { pressControl, restartApp } from '../../../../../test/renderApp';
import { createTestServices } from '../../../../../test/services/createTestServices';

// Half the size of the pad's own units.
const PAD_LAYOUT = { width: 300, height: 150 };

function drawStroke(...points) {
    fireEvent(screen.getByLabelText('Signature pad'), 'layout', { nativeEvent: { layout: PAD_LAYOUT } });
    return fireGesture('signature-stroke', points);
}

function drawLine(y) {
    return drawStroke({ x: 20, y }, { x: 120, y }, { x: 220, y });
}

test('Undo removes the last stroke only', async () => {
    const { user } = await openTool(customSignatureTool);
    await drawLine(40);
    const firstStrokes = getEditorState().params.strokes;
    await drawLine(80);

    await pressControl(user, 'Undo');

    expect(firstStrokes).toHaveLength(1);
    expect(getEditorState().params.strokes).toEqual(firstStrokes);
});

test('a stroke is clamped to the pad', async () => {
    await openTool(customSignatureTool);

    await drawStroke({ x: 150, y: 75 }, { x: 900, y: -400 });

    expect(getEditorState().params.strokes[0].at(-1)).toEqual([600, 0, expect.any(Number)]);
});

test('Export requires a signature once the pad is cleared', async () => {
    const { user } = await openTool(customSignatureTool);
    await drawLine(40);

    await pressControl(user, 'Clear signature');
    await pressControl(user, 'Export');

    expect(await screen.findByText('Draw or type your signature first.')).toBeOnTheScreen();
});

test('a signature can be typed, placed and exported without a drag', async () => {
    const { user, services } = await openTool(customSignatureTool);

    await pressControl(user, 'Type', 'radio');
    await user.paste(screen.getByLabelText('Signature'), 'With love');
    await openTab(user, 'Position');
    await tapCanvas({ x: 0.5, y: 0.5 });
    const { params } = await saveCreation(user, services);

    expect(params).toMatchObject({
        signatureText: 'With love',
        positionX: expect.closeTo(0.5),
        positionY: expect.closeTo(0.5),
    });
});

test('after a restart, Bubble Stamp starts with the signature that Custom Signature exported', async () => {
    const { user, services } = await openTool(customSignatureTool);
    await drawLine(40);
    const { params } = await saveCreation(user, services);

    await restartApp(services);
    await pressControl(user, 'Bubble Stamp');
    await choosePhotos(user, 1);

    expect(getEditorState().params.strokes).toEqual(params.strokes);
});

test('the export of an old creation keeps the newer saved signature', async () => {
    const { user, services } = await openTool(customSignatureTool);
    await drawLine(40);
    await saveCreation(user, services);
    const expectedJson = services.keyValueStore.items.get('signature:last').replace('"drawn"', '"typed"');
    services.keyValueStore.items.set('signature:last', expectedJson);
    await pressControl(user, 'Edit again');
    await waitForEditor();

    await saveCreation(user, services);

    expect(services.keyValueStore.items.get('signature:last')).toBe(expectedJson);
});

test('a corrupt stored signature opens an empty pad', async () => {
    const services = createTestServices();
    await services.keyValueStore.setItems([['signature:last', '{"strokes":']]);

    await openTool(bubbleStampTool, { services });

    expect(screen.getByText('Sign here with your finger')).toBeOnTheScreen();
});

test('a drag across the photo moves the bubble as far as the margins', async () => {
    await openTool(bubbleStampTool);

    await dragOnCanvas({ x: 0.95, y: 0.95 }, { x: 0.5, y: 0.5 }, { x: 0, y: 0 });

    expect(getEditorState().params).toMatchObject({ positionX: 0, positionY: 0 });
});

test('a pinch in the Position tab resizes the bubble', async () => {
    const { user } = await openTool(bubbleStampTool);
    await openTab(user, 'Position');

    await pinchCanvas(1.5);

    expect(screen.getByText('54%')).toBeOnTheScreen();
});
