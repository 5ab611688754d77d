import { renderHook, waitFor } from '@testing-library/react-native';

import { useLetterSearch } from '../hooks/useLetterSearch';

function createLetters(letterCount) {
    return Array.from({ length: letterCount }, (_, index) => ({ title: `#${index}.`, plainText: 'été '.repeat(500) }));
}

test('a small collection can be searched in the first render', () => {
    const { result } = renderHook(useLetterSearch, { initialProps: createLetters(20) });

    expect(result.current('ete')).toHaveLength(20);
});

test('a large collection can be searched after its last batch', async () => {
    const letters = createLetters(300);

    const { result } = renderHook(useLetterSearch, { initialProps: letters });

    expect(result.current).toBeNull();
    await waitFor(() => expect(result.current('ete #299.')).toEqual([letters[299]]));
});
