import * as textModule from '~/graphics/typography/text';

/** Returns the `{ text, fontSize }` of each text that `render()` draws. The size is the one after shrinking. */
export function listDrawnTexts(render) {
    const drawTextSpy = jest.spyOn(textModule, 'drawText');
    try {
        render();
        const { calls, results } = drawTextSpy.mock;
        return calls.map(([, text], index) => ({ text, fontSize: results[index].value.fontSize }));
    } finally {
        drawTextSpy.mockRestore();
    }
}
