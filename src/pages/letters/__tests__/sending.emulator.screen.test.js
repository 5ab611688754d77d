import { screen } from '@testing-library/react-native';

import { parseLetterLink } from '~/letters/link';

import { openOnSecondDevice, sendThroughEmulators } from '../../../../test/letters/emulatorDelivery';
import { pressControl } from '../../../../test/renderApp';

jest.mock('../editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

test('no request of a send and a read contains the key, the title or the body', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch');
    const { link } = await sendThroughEmulators();
    const { user } = await openOnSecondDevice(link);
    await pressControl(user, 'Open the letter');
    await screen.findByText('The garden is in bloom.');

    const requests = JSON.stringify(fetchSpy.mock.calls);
    fetchSpy.mockRestore();

    const { id, key } = parseLetterLink(link);
    const secrets = [key, Buffer.from(key, 'base64url').toString('base64'), 'Spring', 'garden'];
    expect(requests).toContain(':commit');
    expect(requests).toContain(`/l/${id}/open`);
    expect(secrets.filter(secret => requests.includes(secret))).toEqual([]);
});
