import * as passes from '~/graphics/passes';

const { renderPass } = passes;

/** Renders every page and pass at most `limitPx` long, because shaders on the CPU are too slow for full-size exports. */
export function limitRenderSize(limitPx) {
    jest.spyOn(passes, 'renderPass').mockImplementation((size, draw, { maxEdgePx = Infinity } = {}) =>
        renderPass(size, draw, { maxEdgePx: Math.min(maxEdgePx, limitPx) }),
    );
}
