import { DeviceEventEmitter } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TOOLS } from '~/tools/registry';

import {
    choosePhotos,
    dragOnCanvas,
    dragSlider,
    getDrawnArtworkRect,
    getEditor,
    getEditorState,
    openTab,
    openTool,
    pinchCanvas,
    readPreviewPixels,
    runWithPreviewFrame,
} from '../../../../test/editor/editorActions';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

jest.mock('~/tools/registry', () => jest.requireActual('../../../../test/editor/createTestRegistry').createTestRegistry());

const [tool] = TOOLS;
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];

function openWithColors(...colors) {
    return openTool(tool, { photos: colors.map(color => createSolidPhoto({ color })) });
}

function expectPreviewColor(expectedColor) {
    return waitFor(() => expect(getPixel(readPreviewPixels(8), 4, 4)).toEqual(expectedColor));
}

describe('history', () => {
    test('a slider drag is one undo step', async () => {
        const { user } = await openWithColors('blue');
        await dragSlider('Tint', 30, 60, 100);

        await pressControl(user, 'Undo');

        await expectPreviewColor(BLUE);
    });

    test('Redo applies an undone step again', async () => {
        const { user } = await openWithColors('blue');
        await dragSlider('Tint', 100);
        await runWithPreviewFrame(getEditor().session.undo);

        await pressControl(user, 'Redo');

        await expectPreviewColor(RED);
    });

    test('Reset returns to the defaults', async () => {
        const { user } = await openWithColors('blue');
        await dragSlider('Tint', 50);
        await dragSlider('Tint', 100);

        await pressControl(user, 'Reset');

        await expectPreviewColor(BLUE);
    });

    test('Undo reverts the text that was typed since the field gained focus', async () => {
        const { user } = await openTool(tool);
        await user.type(screen.getByLabelText('Caption'), 'ab');
        await user.type(screen.getByLabelText('Caption'), 'cd');

        await pressControl(user, 'Undo');

        expect(screen.getByLabelText('Caption')).toHaveDisplayValue('ab');
    });
});

describe('a frame of a slider drag', () => {
    const moveSlider = value => runWithPreviewFrame(() => fireEvent(screen.getByLabelText('Tint'), 'valueChange', value));

    test('sets the slider’s value when the drag ends, so that Undo can move the thumb back', async () => {
        await openTool(tool);
        fireEvent(screen.getByLabelText('Tint'), 'slidingStart', 0);
        await moveSlider(20);

        fireEvent(screen.getByLabelText('Tint'), 'slidingComplete', 20);

        expect(screen.getByLabelText('Tint')).toHaveAccessibilityValue({ text: '20' });
    });

    test('renders only the native slider and its value', async () => {
        await openTool(tool);
        fireEvent(screen.getByLabelText('Tint'), 'slidingStart', 0);
        await moveSlider(10);
        const propsByNode = new Map(
            screen.root.findAll(node => typeof node.type === 'string').map(node => [node, node.props]),
        );

        await moveSlider(20);

        const isExpected = node =>
            node && (['SliderComponent', 'ValueLabel'].includes(node.type.name) || isExpected(node.parent));
        const renderedNodes = [...propsByNode.keys()].filter(node => node.props !== propsByNode.get(node));
        expect(renderedNodes).toContain(screen.getByText('20'));
        expect(renderedNodes.filter(node => !isExpected(node)).map(node => node.type)).toEqual([]);
    });

    test('reads no photo file', async () => {
        const { services } = await openTool(tool);
        const readFileSpy = jest.spyOn(services.cacheStore, 'readFile');

        await moveSlider(100);

        await expectPreviewColor(RED);
        expect(readFileSpy).not.toHaveBeenCalled();
    });
});

describe('canvas', () => {
    test('shows the original photo while Compare is held', async () => {
        await openWithColors('blue');
        await dragSlider('Tint', 100);

        fireEvent(screen.getByLabelText('Hold to compare'), 'pressIn');
        await expectPreviewColor(BLUE);
        fireEvent(screen.getByLabelText('Hold to compare'), 'pressOut');
        await expectPreviewColor(RED);
    });

    test('a pinch zooms around its focal point', async () => {
        await openTool(tool);
        const { x, width } = getDrawnArtworkRect();

        await pinchCanvas(3, { x: 0.25, y: 0.5 });

        const zoomedRect = getDrawnArtworkRect();
        expect(zoomedRect.width).toBeCloseTo(3 * width);
        expect(zoomedRect.x + zoomedRect.width / 4).toBeCloseTo(x + width / 4);
    });

    test('a pan updates the session once, when it ends', async () => {
        await openTool(tool);
        await pinchCanvas(3);
        const listener = jest.fn();
        getEditor().session.subscribe(listener);

        await dragOnCanvas(...[0.5, 0.52, 0.54, 0.56].map(x => ({ x, y: 0.5 })));

        expect(listener).toHaveBeenCalledTimes(1);
        expect(getEditorState().view.zoom.centerX).toBeCloseTo(0.44);
    });

    test('buttons pan a zoomed canvas as far as its edge', async () => {
        const { user } = await openTool(tool);
        const { x } = getDrawnArtworkRect();
        await pressControl(user, 'Zoom in');

        await pressControl(user, 'Look left');
        await pressControl(user, 'Look left');

        expect(getDrawnArtworkRect().x).toBeCloseTo(x);
        expect(screen.getByLabelText('Look left')).toBeDisabled();
    });

    test('the page stepper shows the next page', async () => {
        const { user } = await openWithColors('blue', 'white');

        await pressControl(user, 'Next page');

        await expectPreviewColor(WHITE);
    });

    describe('an animation with Reduce Motion', () => {
        async function openAnimation() {
            const { user } = await openWithColors('blue');
            await runWithPreviewFrame(() => fireEvent(screen.getByLabelText('Animate'), 'valueChange', true));
            await expectPreviewColor(BLUE);
            return user;
        }

        test('starts at Play', async () => {
            const user = await openAnimation();

            await pressControl(user, 'Play');

            await expectPreviewColor(RED);
        });

        test('returns to its poster frame at Pause', async () => {
            const user = await openAnimation();
            await pressControl(user, 'Play');
            await expectPreviewColor(RED);

            await pressControl(user, 'Pause');

            await expectPreviewColor(BLUE);
        });
    });

    test('in Crop, a pinch and a drag move the photo instead of the canvas', async () => {
        const { user } = await openTool(tool, { photos: [createSolidPhoto({ color: 'blue', width: 32, height: 32 })] });
        await openTab(user, 'Crop');

        await pinchCanvas(2);
        await dragOnCanvas({ x: 0.5, y: 0.5 }, { x: 0.7, y: 0.5 });

        expect(getEditorState().photos[0].crop).toMatchObject({ centerX: expect.closeTo(0.4), centerY: 0.5, zoom: 2 });
        expect(screen.getByLabelText('Zoom in')).toBeOnTheScreen();
    });
});

test('the keyboard hides the tabs and the toolbar, not the canvas', async () => {
    await openTool(tool);
    const keyboardEvent = { endCoordinates: { screenY: 500, height: 300 } };

    await runWithPreviewFrame(() =>
        ['keyboardWillShow', 'keyboardDidShow'].forEach(name => DeviceEventEmitter.emit(name, keyboardEvent)),
    );

    const visibleLabels = ['Tinted Card preview', 'Caption', 'Done', 'Undo', 'Style'].filter(label =>
        screen.queryByLabelText(label),
    );
    expect(visibleLabels).toEqual(['Tinted Card preview', 'Caption', 'Done']);
});

describe('a PRO style', () => {
    async function pressLockedStyle() {
        const { user } = await openTool(tool, { services: createTestServices({ isSignedIn: true }) });
        await dragSlider('Tint', 40);
        await openTab(user, 'Style');
        await pressControl(user, 'Gold, needs PRO', 'radio');
        return user;
    }

    test('is applied to the unchanged edit after a purchase', async () => {
        const user = await pressLockedStyle();

        await pressControl(user, /^Buy PRO/);

        expect(await screen.findByRole('radio', { name: 'Gold', checked: true })).toBeOnTheScreen();
        expect(getEditorState().params.tint).toBe(40);
    });

    test('is not applied when the user leaves Support without buying', async () => {
        const user = await pressLockedStyle();

        await pressControl(user, 'Back');

        expect(await screen.findByRole('radio', { name: 'Red' })).toBeChecked();
    });
});

describe('photo strip', () => {
    test('reorders photos', async () => {
        const { user } = await openWithColors('blue', 'white');
        await openTab(user, 'Photo');

        await pressControl(user, 'Later');

        await expectPreviewColor(WHITE);
    });

    test('removing the photo of the last page shows the page before it', async () => {
        const { user } = await openWithColors('blue', 'white');
        await pressControl(user, 'Next page');
        await openTab(user, 'Photo');
        await pressControl(user, 'Photo 2', 'radio');

        await pressControl(user, 'Remove');

        await expectPreviewColor(BLUE);
        expect(screen.getByLabelText('Remove')).toBeDisabled();
    });

    test('adds photos from the picker', async () => {
        const { user } = await openTool(tool);
        await openTab(user, 'Photo');

        await pressControl(user, 'Add photos');
        await choosePhotos(user, 1);

        expect(await screen.findByLabelText('Photo 2')).toBeChecked();
    });

    test('Back closes the picker and not the editor', async () => {
        const { user } = await openTool(tool);
        await openTab(user, 'Photo');
        await pressControl(user, 'Replace');

        await pressControl(user, 'Back');

        expect(await screen.findByLabelText('Export')).toBeOnTheScreen();
    });
});
