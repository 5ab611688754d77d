import { lightAndColorTool } from '~/tools/lightAndColor';

import {
    dragOnCanvas,
    fireGesture,
    getEditorState,
    openTab,
    openTool,
    saveCreation,
} from '../../../../test/editor/editorActions';
import { pressControl } from '../../../../test/renderApp';

async function openCropTab() {
    const app = await openTool(lightAndColorTool);
    await openTab(app.user, 'Crop');
    return app;
}

test('a dragged handle and a quarter turn set the size of the export', async () => {
    const { user, services } = await openCropTab();

    await dragOnCanvas({ x: 0.04, y: 0.5 }, { x: 0.5, y: 0.5 });
    await pressControl(user, 'Rotate');

    expect(await saveCreation(user, services)).toMatchObject({ width: 72, height: 48 });
});

test('a drag of the straighten dial is one undo step', async () => {
    const { user } = await openCropTab();
    await fireGesture(
        'straighten-pan',
        [0, -16, -40].map(translationX => ({ translationX })),
    );
    expect(getEditorState().photos[0].crop.straightenDegrees).toBe(5);

    await pressControl(user, 'Undo');

    expect(getEditorState().photos[0].crop).toBeUndefined();
});

test('buttons move the box without a drag', async () => {
    const { user } = await openCropTab();
    await pressControl(user, '9:16', 'radio');
    const { centerX } = getEditorState().photos[0].crop;

    await pressControl(user, 'Nudge');
    await pressControl(user, 'Move left');

    expect(getEditorState().photos[0].crop.centerX).toBeLessThan(centerX);
});
