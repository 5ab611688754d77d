import { fireEvent, screen, within } from '@testing-library/react-native';

import { spectrumWallpaperTool } from '..';
import { fireGesture, openTab, openTool, runWithPreviewFrame } from '../../../../test/editor/editorActions';
import { createTestPhoto } from '../../../../test/pixels/photoFactories';
import { pressControl } from '../../../../test/renderApp';

const STRIPE_COLORS = [
    [0, 0, 0],
    [0, 128, 128],
    [255, 255, 255],
];

async function openColorOrder() {
    const photo = createTestPhoto({ width: 90, getColor: x => STRIPE_COLORS[Math.floor(x / 30)] });
    const { user } = await openTool(spectrumWallpaperTool, { photos: [photo] });
    await openTab(user, 'Colours');
    return user;
}

function listColorNames() {
    return within(screen.getByLabelText('Colour order'))
        .getAllByRole('radio')
        .map(swatch => swatch.props.accessibilityLabel);
}

test('Earlier moves the selected colour one position', async () => {
    const user = await openColorOrder();

    await pressControl(user, 'White', 'radio');
    await pressControl(user, 'Earlier');

    expect(listColorNames()).toEqual(['Black', 'White', 'Teal']);
});

test('Reverse reverses the colours', async () => {
    const user = await openColorOrder();

    await pressControl(user, 'Reverse');

    expect(listColorNames()).toEqual(['White', 'Teal', 'Black']);
});

test('a dragged colour moves to the index where the drag ends', async () => {
    await openColorOrder();
    const layoutEvent = { nativeEvent: { layout: { width: 300 } } };
    await runWithPreviewFrame(() => fireEvent(screen.getByLabelText('Colour order'), 'layout', layoutEvent));

    await fireGesture('color-order-drag', [{ x: 50 }, { x: 150 }, { x: 400 }]);

    expect(listColorNames()).toEqual(['Teal', 'White', 'Black']);
});
