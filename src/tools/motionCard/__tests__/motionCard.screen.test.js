import { waitFor } from '@testing-library/react-native';

import { motionCardTool } from '..';
import { openTab, openTool, readPreviewPixels } from '../../../../test/editor/editorActions';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { pressControl } from '../../../../test/renderApp';

// Tests run with Reduce Motion, so the preview starts paused.
test('a paused preview shows the frame that is tapped', async () => {
    const photos = ['blue', 'red'].map(color => createSolidPhoto({ color }));
    const { user } = await openTool(motionCardTool, { photos });
    await openTab(user, 'Frames');

    await pressControl(user, 'Photo 2', 'radio');

    await waitFor(() => expect(getPixel(readPreviewPixels(32), 14, 12)).toEqual([255, 0, 0, 255]));
});
