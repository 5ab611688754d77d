const FULL_TURN_RADIANS = 2 * Math.PI;

function roundCoordinate(value) {
    return Math.round(value * 100) / 100;
}

/** A template tag for SVG path data that rounds each interpolated number to two decimals. */
export function formatPath(strings, ...numbers) {
    return numbers.reduce((path, number, index) => path + roundCoordinate(number) + strings[index + 1], strings[0]);
}

/** Concatenates the path data that `createPath(index)` returns for each index below `count`. */
export function repeatPath(count, createPath) {
    return Array.from({ length: count }, (_, index) => createPath(index)).join('');
}

/** Returns a repeatable pseudo-random number in [0, 1) for an `index` and a `seed`. */
export function getNoise(index, seed) {
    const value = Math.sin(index * 127.1 + seed * 311.7) * 43758.5453;
    return value - Math.floor(value);
}

/** Returns a number in [0, 1) that varies along `position` like the edge of torn paper. */
export function getEdgeNoise(position, seed) {
    function sampleOctave(wavelength) {
        const index = Math.floor(position / wavelength);
        const fraction = position / wavelength - index;
        return getNoise(index, seed + wavelength) * (1 - fraction) + getNoise(index + 1, seed + wavelength) * fraction;
    }
    return 0.5 * sampleOctave(31) + 0.3 * sampleOctave(7) + 0.2 * sampleOctave(2);
}

/** Returns the point at `distance` from `[x, y]` in the direction `turns` (0 is right, 0.25 is down). */
export function offsetPoint([x, y], turns, distance) {
    return [x + Math.cos(turns * FULL_TURN_RADIANS) * distance, y + Math.sin(turns * FULL_TURN_RADIANS) * distance];
}

/** Returns an open path through `points`. */
export function createPolylinePath(points) {
    return `M${points.map(point => `${roundCoordinate(point[0])} ${roundCoordinate(point[1])}`).join('L')}`;
}

/** Returns a circle around `[x, y]`. */
export function createCirclePath([x, y], radius) {
    return formatPath`M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

/** Returns the rectangle that lies `inset` inside one of `width` by `height` at the origin. */
export function createRectanglePath({ width, height }, inset = 0) {
    return formatPath`M${inset} ${inset}H${width - inset}V${height - inset}H${inset}Z`;
}

/** Returns a star with `pointCount` points, one of them upwards. */
export function createStarPath(center, { pointCount, outerRadius, innerRadius }) {
    const points = Array.from({ length: 2 * pointCount }, (_, index) =>
        offsetPoint(center, index / (2 * pointCount) - 0.25, index % 2 === 0 ? outerRadius : innerRadius),
    );
    return `${createPolylinePath(points)}Z`;
}

/** Returns a pointed leaf that grows from `base` in the direction `turns`. `spreadTurns` sets its width. */
export function createLeafPath(base, { turns, length, spreadTurns = 0.1 }) {
    const [x, y] = base;
    const [tipX, tipY] = offsetPoint(base, turns, length);
    const [leftX, leftY] = offsetPoint(base, turns - spreadTurns, length * 0.62);
    const [rightX, rightY] = offsetPoint(base, turns + spreadTurns, length * 0.62);
    return formatPath`M${x} ${y}Q${leftX} ${leftY} ${tipX} ${tipY}Q${rightX} ${rightY} ${x} ${y}Z`;
}

/** Returns a ring of `petalCount` petals around `center`. */
export function createFlowerPath(center, { petalCount, radius }) {
    return repeatPath(petalCount, index =>
        createLeafPath(center, { turns: index / petalCount - 0.25, length: radius, spreadTurns: 0.68 / petalCount }),
    );
}
