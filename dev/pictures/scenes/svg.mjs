export const SCENE_SIZE = { width: 1600, height: 1200 };

/** Joins `count` results of `createElement(getRandom, index)`. `getRandom(min, max)` repeats its values on every run. */
export function repeatSvg(count, createElement) {
    let state = count * 7919;
    function getRandom(min = 0, max = 1) {
        state = (state * 48271) % 2147483647;
        return min + ((max - min) * state) / 2147483647;
    }
    return Array.from({ length: count }, (_, index) => createElement(getRandom, index)).join('');
}

function createStops(colors) {
    return colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`).join('');
}

/** Defines the paint `url(#id)`, with `colors` evenly spaced from top to bottom. */
export function defineVerticalGradient(id, colors) {
    return `<linearGradient id="${id}" x2="0" y2="1">${createStops(colors)}</linearGradient>`;
}

/** Defines the paint `url(#id)`, with `colors` evenly spaced from left to right. */
export function defineHorizontalGradient(id, colors) {
    return `<linearGradient id="${id}">${createStops(colors)}</linearGradient>`;
}

/** Defines the paint `url(#id)`. Its centre and radius are fractions of the shape's bounds. */
export function defineRadialGradient(id, colors, { x = 0.5, y = 0.5, radius = 0.5 } = {}) {
    return `<radialGradient id="${id}" cx="${x}" cy="${y}" r="${radius}">${createStops(colors)}</radialGradient>`;
}

export function createSky(colors, height = SCENE_SIZE.height) {
    return `${defineVerticalGradient('sky', colors)}<rect width="100%" height="${height}" fill="url(#sky)"/>`;
}

/** Fills a horizontal band with patches of `color`, such as clouds or waves. A higher `threshold` gives fewer patches. */
export function createNoiseBand(id, color, { y = 0, height, frequency = '0.0016 0.007', threshold = 0.5 }) {
    return `<filter id="${id}">
            <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="${height}"/>
            <feComponentTransfer><feFuncA type="linear" slope="3.5" intercept="${-3.5 * threshold}"/></feComponentTransfer>
            <feComposite in="SourceGraphic" operator="in"/>
        </filter>
        <rect y="${y}" width="100%" height="${height}" fill="${color}" filter="url(#${id})"/>`;
}

export function blurSvg(radiusPx, content) {
    return `<g style="filter: blur(${radiusPx}px)">${content}</g>`;
}

export function transformSvg({ x, y, scale = 1, degrees = 0 }, content) {
    return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`;
}

/** Returns `content` over its rippled reflection below `waterY`. */
export function reflectSvg(waterY, waterColor, content) {
    return `<filter id="ripples">
            <feTurbulence type="fractalNoise" baseFrequency="0.004 0.07" numOctaves="2"/>
            <feDisplacementMap in="SourceGraphic" scale="50" xChannelSelector="R" yChannelSelector="G"/>
        </filter>
        <use href="#reflected" transform="translate(0 ${2 * waterY}) scale(1 -1)" filter="url(#ripples)"/>
        <rect y="${waterY}" width="100%" height="100%" fill="${waterColor}" opacity="0.45"/>
        <g id="reflected">${content}</g>`;
}
