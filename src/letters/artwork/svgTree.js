const PRESENTATION_ATTRIBUTE_PATTERN = /^(clip|fill|stop|stroke)([A-Z])/;

/** Returns an attribute's name in markup. Presentation attributes are hyphenated; others, such as viewBox, keep their case. */
export function getSvgAttributeName(name) {
    return name.replace(PRESENTATION_ATTRIBUTE_PATTERN, (_, prefix, letter) => `${prefix}-${letter.toLowerCase()}`);
}

function createNode(tag, attributes, children = []) {
    return { tag, attributes, children };
}

function createGradientNode(paint) {
    const stops = paint.stops.map(([offset, stopColor, stopOpacity]) =>
        createNode('stop', { offset, stopColor, stopOpacity }),
    );
    const gradientUnits = 'userSpaceOnUse';
    if (paint.type === 'radial') {
        const [cx, cy] = paint.center;
        return createNode('radialGradient', { gradientUnits, cx, cy, r: paint.radius }, stops);
    }
    const [[x1, y1], [x2, y2]] = [paint.from, paint.to];
    return createNode('linearGradient', { gradientUnits, x1, y1, x2, y2 }, stops);
}

/**
 * Converts a drawing to a tree of `{ tag, attributes, children }` SVG nodes with camel-case attributes. `idPrefix` must
 * be unique in the document, because all inline SVG elements share one id namespace.
 */
export function createSvgTree({ width, height, shapes }, idPrefix) {
    const definitions = new Map();

    function getDefinitionUrl(source, createDefinitionNode) {
        if (!definitions.has(source)) {
            const node = createDefinitionNode(source);
            node.attributes.id = `${idPrefix}-${definitions.size}`;
            definitions.set(source, node);
        }
        return `url(#${definitions.get(source).attributes.id})`;
    }

    function createPatternNode(paint) {
        const attributes = { patternUnits: 'userSpaceOnUse', width: paint.tileSize, height: paint.tileSize };
        return createNode('pattern', attributes, paint.shapes.map(convertShape));
    }

    function convertPaint(paint = 'none') {
        if (typeof paint === 'string') {
            return paint;
        }
        return getDefinitionUrl(paint, paint.type === 'pattern' ? createPatternNode : createGradientNode);
    }

    function convertGroup(group) {
        const createClipNode = d => createNode('clipPath', {}, [createNode('path', { d })]);
        const attributes = {
            ...(group.offset && { transform: `translate(${group.offset.join(' ')})` }),
            // react-native-svg defaults to the even-odd rule, and browsers to nonzero.
            ...(group.clip && { clipPath: getDefinitionUrl(group.clip, createClipNode), clipRule: 'nonzero' }),
        };
        return createNode('g', attributes, group.shapes.map(convertShape));
    }

    function convertPath({ d, fill, stroke, strokeWidth, opacity = 1 }) {
        const strokeAttributes = { strokeWidth, strokeOpacity: opacity, strokeLinecap: 'round', strokeLinejoin: 'round' };
        return createNode('path', {
            d,
            fill: convertPaint(fill),
            fillOpacity: opacity,
            ...(stroke && { stroke: convertPaint(stroke), ...strokeAttributes }),
        });
    }

    function convertShape(shape) {
        return shape.shapes ? convertGroup(shape) : convertPath(shape);
    }

    const shapeNodes = shapes.map(convertShape);
    const attributes = { viewBox: `0 0 ${width} ${height}`, preserveAspectRatio: 'none' };
    return createNode('svg', attributes, [createNode('defs', {}, [...definitions.values()]), ...shapeNodes]);
}
