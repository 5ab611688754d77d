import * as textModule from '~/graphics/typography/text';

/**
 * Returns the `{ text, fontSize, boxFillRatio }` of each text that `render()` draws. The size is the one after shrinking,
 * and a ratio above 1 means that the text overflows its box.
 */
export function listDrawnTexts(render) {
    const drawTextSpy = jest.spyOn(textModule, 'drawText');
    try {
        render();
        const { calls, results } = drawTextSpy.mock;
        return calls.map(([, text, rect], index) => {
            const { fontSize, width, height } = results[index].value;
            return { text, fontSize, boxFillRatio: Math.max(width / rect.width, height / rect.height) };
        });
    } finally {
        drawTextSpy.mockRestore();
    }
}
