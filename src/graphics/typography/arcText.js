import { convertToRadians, createRect } from '../geometry';
import { createPaint } from '../paint';
import { getCachedImage, renderPass } from '../passes';
import { createImageShader, createShader } from '../shaders';
import { drawTextBoxes } from './textBoxes';

const STRIP_HEIGHT_EM = 1.6;

const ARC_SKSL = `
uniform shader strip;
uniform float2 stripSize;
uniform float2 center;
uniform float radius;
uniform float direction;

half4 main(float2 position) {
    float2 offset = position - center;
    float2 point = float2(radius * atan(offset.x, -direction * offset.y), direction * (radius - length(offset)));
    return all(lessThan(abs(point), stripSize / 2.0)) ? strip.eval(point + stripSize / 2.0) : half4(0.0);
}
`;

/**
 * Draws `text` upright along the top or the bottom of a circle, shrunk to fit `sweepDegrees`. The shaped line is bent as
 * a whole, which keeps kerning, joined scripts and right-to-left order.
 */
export function drawArcText(canvas, text, { center, radius, sweepDegrees, isAtBottom = false }, style) {
    const stripRect = createRect({
        width: radius * convertToRadians(sweepDegrees),
        height: style.fontSize * STRIP_HEIGHT_EM,
    });
    const textBox = { text, ...stripRect, ...style, align: 'center' };
    const strip = getCachedImage(['arcText', textBox], () =>
        renderPass(stripRect, stripCanvas => drawTextBoxes(stripCanvas, [textBox])),
    );

    const uniforms = { stripSize: [stripRect.width, stripRect.height], center, radius, direction: isAtBottom ? -1 : 1 };
    const shader = createShader(ARC_SKSL, uniforms, [createImageShader(strip, stripRect)]);
    canvas.drawCircle(center.x, center.y, radius, createPaint({ shader, strokeWidth: stripRect.height }));
}
