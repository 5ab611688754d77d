import { Skia } from '@shopify/react-native-skia';

import { trackResource } from './resourceScope';

/** Creates a path from the calls that `addContours` makes on a Skia PathBuilder. */
export function createPath(addContours) {
    const builder = trackResource(Skia.PathBuilder.Make());
    addContours(builder);
    return trackResource(builder.build());
}

/** Creates the outline of `rect`, optionally with rounded corners. */
export function createRectPath(rect, cornerRadius = 0) {
    return trackResource(Skia.Path.RRect({ rect, rx: cornerRadius, ry: cornerRadius }));
}

/** Creates the closed outline through `vertices`. */
export function createPolygonPath(vertices) {
    return trackResource(Skia.Path.Polygon(vertices, true));
}

/** Creates a path from SVG path data. */
export function parseSvgPath(svgPath) {
    return trackResource(Skia.Path.MakeFromSVGString(svgPath));
}

/** Returns the rectangle around the points of `path`. */
export function getPathBounds(path) {
    const { x, y, width, height } = path.getBounds();
    return { x, y, width, height };
}

/** Returns the union, difference or intersection of two paths. `operation` is a Skia PathOp. */
export function combinePaths(firstPath, secondPath, operation) {
    return trackResource(Skia.Path.MakeFromOp(firstPath, secondPath, operation));
}

/** Creates one path of `circles`, each `{ x, y, radius }`. */
export function createCirclesPath(circles) {
    return createPath(builder => circles.forEach(({ x, y, radius }) => builder.addCircle(x, y, radius)));
}
