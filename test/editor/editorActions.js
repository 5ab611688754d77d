import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { EditorProvider } from '~/editor/session/editorContext';
import { translateText } from '~/global/locale';
import { limitSize } from '~/graphics/geometry';
import { CREATION_RECORD } from '~/storage/creationRecord';
import { readRecord } from '~/storage/records';

import { createScenePhoto } from '../pixels/photoFactories';
import { drawPixels } from '../pixels/renderPixels';
import { pressControl, renderApp } from '../renderApp';
import { createTestServices } from '../services/createTestServices';
import { limitRenderSize } from './limitRenderSize';

const DEFAULT_RENDER_EDGE_PX = 32;
const CANVAS_LAYOUT = { x: 0, y: 0, width: 390, height: 440 };

/** Returns the open editor. */
export function getEditor() {
    return screen.UNSAFE_getByType(EditorProvider).props.editor;
}

/** Returns the open editor's `{ photos, params, view }`. */
export function getEditorState() {
    return getEditor().session.getState();
}

function waitForPreviewFrame() {
    return act(() => new Promise(requestAnimationFrame));
}

/** Runs `action`, then the display frame in which the preview follows it. */
export async function runWithPreviewFrame(action) {
    act(() => {
        action();
    });
    await waitForPreviewFrame();
}

/** Adds `photos` from photoFactories to the library, so that the picker lists them in that order. */
export function addLibraryPhotos(services, photos) {
    for (const { image, width, height, capturedOn } of [...photos].reverse()) {
        services.photoLibrary.addPhoto({ bytes: image.encodeToBytes(), width, height, capturedOn });
    }
}

/** Waits for the editor, gives its canvas a size and waits for the first preview. */
export async function waitForEditor() {
    fireEvent(await screen.findByTestId('artwork-canvas'), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
    await screen.findByLabelText(/ preview$/);
}

/** Chooses the first `count` photos in the open picker and waits for the editor. */
export async function choosePhotos(user, count) {
    await screen.findAllByLabelText(/^Library photo/);
    if (count > 1 && screen.queryByLabelText('Select several')) {
        await pressControl(user, 'Select several');
    }
    for (const tile of screen.getAllByLabelText(/^Library photo/).slice(0, count)) {
        await user.press(tile);
    }
    const confirmButton = screen.queryByLabelText(/^Use \d+ photos?$/);
    if (confirmButton) {
        await user.press(confirmButton);
    }
    await waitForEditor();
}

/** Starts the app and opens `tool` from Home. `photos` are in the library, and are picked if the tool asks for photos. */
export async function openTool(tool, options = {}) {
    const { services = createTestServices(), records, maxRenderEdgePx = DEFAULT_RENDER_EDGE_PX } = options;
    const { min, max } = tool.photoCount;
    const photos = options.photos ?? Array.from({ length: Math.max(1, min) }, () => createScenePhoto());
    limitRenderSize(maxRenderEdgePx);
    addLibraryPhotos(services, photos);

    const { user } = await renderApp({ services, records });
    await pressControl(user, translateText(tool.title));
    await (min > 0 ? choosePhotos(user, Math.min(photos.length, max)) : waitForEditor());
    return { user, services };
}

/** Opens a tab of the control panel. */
export function openTab(user, title) {
    return pressControl(user, title, 'tab');
}

/** Drags the slider named `label` through `values` and releases it. */
export async function dragSlider(label, ...values) {
    for (const value of values) {
        await runWithPreviewFrame(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
    }
    fireEvent(screen.getByLabelText(label), 'slidingComplete', values.at(-1));
}

function findCanvasProps(propName) {
    return screen.getByTestId('artwork-canvas').find(node => propName in node.props).props;
}

/** Returns where the artwork is drawn on the canvas, in points. */
export function getDrawnArtworkRect() {
    return findCanvasProps('artworkRect').artworkRect;
}

/** Returns the pixels of the artwork as the canvas shows it, scaled down to `maxEdgePx`. */
export function readPreviewPixels(maxEdgePx) {
    const { sharedPicture, sharedSize } = findCanvasProps('sharedPicture');
    const size = limitSize(getDrawnArtworkRect(), maxEdgePx);
    return drawPixels(size, canvas => {
        canvas.scale(size.width / sharedSize.get().width, size.height / sharedSize.get().height);
        canvas.drawPicture(sharedPicture.get());
    });
}

function getTouchPosition(point) {
    const { x, y, width, height } = getDrawnArtworkRect();
    return { x: x + point.x * width, y: y + point.y * height };
}

/** Sends the gesture `testId` its start and one update per further event, and ends it. */
export async function fireGesture(testId, [firstEvent, ...laterEvents]) {
    const events = [
        { ...firstEvent, state: State.BEGAN },
        ...[firstEvent, ...laterEvents].map(event => ({ ...event, state: State.ACTIVE })),
    ];
    // Calls from a worklet to the JavaScript thread are asynchronous.
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
    await waitForPreviewFrame();
}

/** Drags through `points`, which are fractions of the artwork. A point with `numberOfPointers: 2` adds a finger. */
export function dragOnCanvas(...points) {
    const origin = getTouchPosition(points[0]);
    const events = points.map(point => {
        const { x, y } = getTouchPosition(point);
        return { ...point, x, y, translationX: x - origin.x, translationY: y - origin.y };
    });
    return fireGesture('zoom-pan', events);
}

/** Taps a point, in fractions of the artwork. */
export function tapCanvas(point) {
    return fireGesture('zoom-tap', [getTouchPosition(point)]);
}

/** Spreads two fingers by the factor `scale` around a point, in fractions of the artwork. */
export function pinchCanvas(scale, focalPoint = { x: 0.5, y: 0.5 }) {
    const { x: focalX, y: focalY } = getTouchPosition(focalPoint);
    return fireGesture('zoom-pinch', [
        { scale: 1, focalX, focalY },
        { scale, focalX, focalY },
    ]);
}

/** Exports with Save, in the format named `formatTitle` if given, and resolves with the creation once its viewer is open. */
export async function saveCreation(user, services, formatTitle) {
    const creationId = getEditorState().itemId;
    await pressControl(user, 'Export');
    if (formatTitle) {
        await pressControl(user, formatTitle, 'radio');
    }
    await pressControl(user, /^Save to .*Album$/);
    await screen.findByLabelText('Edit again');
    return readRecord(services.keyValueStore, CREATION_RECORD, creationId);
}
