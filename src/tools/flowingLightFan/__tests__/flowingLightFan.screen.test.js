import { screen } from '@testing-library/react-native';

import { flowingLightFanTool } from '..';
import { dragOnCanvas, getEditorState, openTool, saveCreation } from '../../../../test/editor/editorActions';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

function openFan() {
    return openTool(flowingLightFanTool, {
        services: createTestServices({ isSignedIn: true, isPro: true }),
    });
}

function dragFromMiddle() {
    return dragOnCanvas(...[0.5, 0.6, 0.7].map(x => ({ x, y: 0.4 })));
}

test('a drag sets the spread', async () => {
    await openFan();

    await dragFromMiddle();

    expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('the end of a drag clears its previewParams', async () => {
    await openFan();

    await dragFromMiddle();

    expect(getEditorState().view.previewParams).toBeUndefined();
});

test('one Undo reverts a whole drag', async () => {
    const { user } = await openFan();
    await dragFromMiddle();

    await pressControl(user, 'Undo');

    expect(screen.getByText('85%')).toBeOnTheScreen();
});

test('buttons set the spread and the speed without a drag', async () => {
    const { user } = await openFan();

    await pressControl(user, 'Increase spread');
    await pressControl(user, 'Increase speed');

    expect(getEditorState().params).toMatchObject({ spread: 0.9, speed: 1.5 });
});

test('Still exports a JPEG', async () => {
    const { user, services } = await openFan();

    const creation = await saveCreation(user, services, 'Still');

    expect(creation.outputUri).toMatch(/\.jpg$/);
});
