import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, renderLetters } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

test('after its renderer is killed, a new web view shows the open page with its unsaved text', async () => {
    const { user } = await renderLetters();
    await pressControl(user, 'New letter');
    await pressControl(user, 'Add page');
    await fillField(user, 'Letter text', 'Second page');
    const killedWebView = screen.getByTestId('web-view');

    fireEvent(killedWebView, 'renderProcessGone');

    expect(await screen.findByLabelText('Letter text')).toHaveProp('defaultValue', 'Second page');
    expect(killedWebView).not.toBeOnTheScreen();
});
