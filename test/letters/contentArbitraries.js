import * as fc from 'fast-check';

import { MAX_PAGE_COUNT } from '~/letters/document';

import { createPage, createParagraph, createText } from './contentFactories';

export const PROPERTY_OPTIONS = { seed: 20_260_314, numRuns: 200 };

const textArbitrary = fc.string({ unit: 'binary', minLength: 1 });
const textNodeArbitrary = fc
    .tuple(textArbitrary, fc.subarray(['bold', 'italic', 'highlight']))
    .map(([text, markTypes]) => createText(text, ...markTypes));
const paragraphArbitrary = fc
    .array(fc.oneof(textNodeArbitrary, fc.constant({ type: 'hardBreak' })), { maxLength: 4 })
    .map(nodes => createParagraph(...nodes));
const pageArbitrary = fc.array(paragraphArbitrary, { minLength: 1, maxLength: 3 }).map(nodes => createPage(...nodes));

/** Generates the wire-format fields of a valid letter, with any Unicode text. */
export const letterContentArbitrary = fc.record(
    {
        title: textArbitrary,
        pages: fc.array(pageArbitrary, { minLength: 1, maxLength: MAX_PAGE_COUNT }),
        envelopeId: textArbitrary,
        paletteId: textArbitrary,
        stationeryId: textArbitrary,
        to: textArbitrary,
        from: textArbitrary,
        canKeep: fc.boolean(),
    },
    { requiredKeys: ['title', 'pages', 'envelopeId', 'paletteId'] },
);
