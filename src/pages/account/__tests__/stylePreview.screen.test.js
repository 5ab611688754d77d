import { screen } from '@testing-library/react-native';

import { renderThumbnailUri } from '~/editor/session/renderThumbnailUri';
import { TOOLS } from '~/tools/registry';

import { dragSlider, getEditor, getEditorState, openTab, openTool } from '../../../../test/editor/editorActions';
import { pressControl } from '../../../../test/renderApp';
import StylePreview from '../StylePreview';

jest.mock('~/tools/registry', () => jest.requireActual('../../../../test/editor/createTestRegistry').createTestRegistry());

test('a locked style opens Support with a preview in that style, without changing styleId', async () => {
    const { user } = await openTool(TOOLS[0]);
    await dragSlider('Tint', 50);
    const expectedUri = await renderThumbnailUri(getEditor(), 900, { styleId: 'gold' });
    await openTab(user, 'Style');

    await pressControl(user, 'Gold, needs PRO', 'radio');

    expect(await screen.findByText('Your picture in Gold')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(StylePreview).props.uri).toBe(expectedUri);
    expect(getEditorState().params.styleId).toBe('red');
});
