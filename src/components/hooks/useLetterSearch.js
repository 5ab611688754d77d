import { useEffect, useMemo, useState } from 'react';

import { createLetterSearch, indexLetterBatch } from '~/letters/search';

/**
 * Returns `findLetters(query)` for `letters`, or null until they are indexed. A large collection is indexed in batches,
 * between which the JavaScript thread handles input. `letters` must keep its identity between renders.
 */
export function useLetterSearch(letters) {
    const firstBatchEndIndex = useMemo(() => indexLetterBatch(letters, 0), [letters]);
    const [indexedLetters, setIndexedLetters] = useState(null);
    const isIndexed = firstBatchEndIndex === letters.length || indexedLetters === letters;

    useEffect(() => {
        let timeoutId;

        function runBatch(startIndex) {
            const endIndex = indexLetterBatch(letters, startIndex);
            if (endIndex === letters.length) {
                setIndexedLetters(letters);
            } else {
                timeoutId = setTimeout(runBatch, 0, endIndex);
            }
        }

        if (firstBatchEndIndex < letters.length) {
            timeoutId = setTimeout(runBatch, 0, firstBatchEndIndex);
        }
        return () => clearTimeout(timeoutId);
    }, [letters, firstBatchEndIndex]);

    return useMemo(() => (isIndexed ? createLetterSearch(letters) : null), [letters, isIndexed]);
}
