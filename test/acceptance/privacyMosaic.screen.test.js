import { screen } from '@testing-library/react-native';

import { privacyMosaicTool } from '~/tools/privacyMosaic';

import { dragOnCanvas, openTool, saveCreation } from '../editor/editorActions';
import { pressControl } from '../renderApp';
import { createEmulatorTestServices } from '../services/createEmulatorTestServices';

test('acceptance check 1: a mosaic made offline appears in the Album without a network request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const services = createEmulatorTestServices();
    services.connectivity.setOnline(false);
    const { user } = await openTool(privacyMosaicTool, { services });
    await dragOnCanvas({ x: 0.2, y: 0.2 }, { x: 0.5, y: 0.5 });

    await saveCreation(user, services);
    await pressControl(user, 'Back');
    await pressControl(user, 'Album');

    expect(await screen.findAllByRole('button', { name: /^Privacy Mosaic, / })).toHaveLength(1);
    expect(fetchSpy).not.toHaveBeenCalled();
});
