import { render, screen } from '@testing-library/react-native';

import { MAX_BLOCK_LENGTH } from '~/letters/textBlocks';

import { createLetterContent, createPage } from '../../../../test/letters/contentFactories';
import LetterPage from '../LetterPage';

test('a long paragraph is one native text per block', () => {
    const longWord = 'a'.repeat(0.6 * MAX_BLOCK_LENGTH);
    const letter = createLetterContent({ pages: [createPage(`${longWord} `.repeat(3))] });

    render(<LetterPage letter={letter} pageIndex={0} width={360} textScale={1} />);

    expect(screen.getAllByText(longWord)).toHaveLength(3);
});
