import { screen } from '@testing-library/react-native';

import { photoBackTool } from '~/tools/photoBack';

import { renderWithServices } from '../../../../test/renderWithServices';
import PrintOptions from '../PrintOptions';

test('the notice names a small photo of the batch that is not on screen', async () => {
    const artworks = [3000, 300].map(width => ({
        tool: photoBackTool,
        photos: [{ width, height: width }],
        params: {},
        outputFormat: 'pdf',
    }));

    renderWithServices(<PrintOptions artwork={artworks[0]} batchArtworks={artworks} onChange={jest.fn()} />);

    expect(await screen.findByText('Photo 2 will print below 150 dpi and can look blurred.')).toBeOnTheScreen();
});
