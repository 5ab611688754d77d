import { fireEvent, screen } from '@testing-library/react-native';

import { lightAndColorTool } from '..';
import { dragSlider, fireGesture, getEditorState, openTab, openTool } from '../../../../test/editor/editorActions';
import { pressControl } from '../../../../test/renderApp';
import { createNeutralCurve } from '../toneCurve';

// The plot inside this graph is 400 by 200 points.
const GRAPH_LAYOUT = { width: 444, height: 224 };

async function openExposureTab(options) {
    const app = await openTool(lightAndColorTool, options);
    await openTab(app.user, 'Exposure');
    return app;
}

async function dragShadowsPoint(...translations) {
    fireEvent(screen.getByLabelText('Exposure curve'), 'layout', { nativeEvent: { layout: GRAPH_LAYOUT } });
    await screen.findByRole('radio', { name: 'Shadows' });
    await fireGesture('curve-drag', [{ x: 125, y: 110 }, ...translations]);
}

test('a drag moves the nearest curve point and shows its amount', async () => {
    await openExposureTab();

    await dragShadowsPoint({ translationX: 20, translationY: -50 });

    expect(getEditorState().params.exposureCurve[1]).toEqual({ tone: 0.3, value: 0.5 });
    expect(screen.getByText('+1.00 EV')).toBeOnTheScreen();
});

test('one Undo reverts a whole curve drag', async () => {
    const { user } = await openExposureTab();
    await dragShadowsPoint({ translationX: 0, translationY: -20 }, { translationX: 0, translationY: -50 });

    await pressControl(user, 'Undo');

    expect(getEditorState().params.exposureCurve).toEqual(createNeutralCurve());
});

test('a curve point can be chosen and raised without a drag', async () => {
    const { user } = await openExposureTab();
    await openTab(user, 'Tint');
    fireEvent(screen.getByLabelText('Tint curve'), 'layout', { nativeEvent: { layout: GRAPH_LAYOUT } });

    await pressControl(user, 'Highlights', 'radio');
    await pressControl(user, 'Increase highlights');

    expect(getEditorState().params.tintCurve.map(point => point.value)).toEqual([0, 0, 0, 0.1, 0]);
});

test('the overall slider changes only the adjustment of its tab', async () => {
    const { user } = await openExposureTab();
    await openTab(user, 'Temperature');

    await dragSlider('Overall', -40);

    expect(getEditorState().params).toMatchObject({ exposure: 0, temperature: -40, tint: 0 });
});
