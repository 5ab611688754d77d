import { screen } from '@testing-library/react-native';

import { photoTicketTool } from '~/tools/photoTicket';
import { postcardTool } from '~/tools/postcard';

import { openTool, saveCreation } from '../editor/editorActions';
import { limitRenderSize } from '../editor/limitRenderSize';
import { readQrCode } from '../pixels/readQrCode';
import { decodePixels } from '../pixels/renderPixels';
import { pressControl } from '../renderApp';
import { createTestServices } from '../services/createTestServices';
import { fillField, findVerificationTitle, openScanner, scanCode } from '../tickets/ticketActions';

const SCANNABLE_EDGE_PX = 800;

test('acceptance check 10: the QR code of a new ticket is Valid with a preview, and an edited payload is Invalid', async () => {
    const { user, services } = await openTool(photoTicketTool);
    fillField('Title', 'Midsummer');
    limitRenderSize(SCANNABLE_EDGE_PX);
    await saveCreation(user, services);
    await screen.findByText('Saved to Photos');
    const payload = await readQrCode(decodePixels(services.photoLibrary.savedImages[0].bytes));
    await pressControl(user, 'Back');
    await openScanner(user);

    await scanCode(services, payload);

    expect(await findVerificationTitle()).toBe('Valid');
    expect(screen.getByRole('img', { name: 'Picture of Midsummer' })).toBeOnTheScreen();

    await pressControl(user, 'Check another ticket');
    await scanCode(
        services,
        payload.replace(/.(?=.$)/, character => (character === 'A' ? 'B' : 'A')),
    );

    expect(await findVerificationTitle()).toBe('Invalid');
    expect(screen.queryByRole('img', { name: 'Picture of Midsummer' })).not.toBeOnTheScreen();
});

test('acceptance check 11: a PRO postcard style opens Support, and applies after the purchase', async () => {
    const { user, services } = await openTool(postcardTool, { services: createTestServices({ isSignedIn: true }) });

    await pressControl(user, 'Gilded, needs PRO', 'radio');
    expect(await screen.findByRole('heading', { name: 'Pay once, keep it all' })).toBeOnTheScreen();
    await pressControl(user, /^Buy PRO/);

    expect(await screen.findByRole('radio', { name: 'Gilded', checked: true })).toBeOnTheScreen();
    expect((await saveCreation(user, services)).params.styleId).toBe('gilded');
});
