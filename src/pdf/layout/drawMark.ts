import type { PageCanvas, Rectangle } from './PageCanvas';
import { colors } from './printTheme';

const VIEW_BOX_SIZE = 96;

/** Draws assets/mark.svg, whose coordinates appear here unchanged. */
export function drawMark(
  canvas: PageCanvas,
  x: number,
  y: number,
  size: number,
): void {
  const scale = size / VIEW_BOX_SIZE;

  function createCircle(
    centerX: number,
    centerY: number,
    radius: number,
  ): Rectangle {
    return {
      x: x + (centerX - radius) * scale,
      y: y + (centerY - radius) * scale,
      width: 2 * radius * scale,
      height: 2 * radius * scale,
      radius: radius * scale,
    };
  }

  canvas.fillRectangle(
    { x, y, width: size, height: size, radius: 24 * scale },
    colors.accent,
  );
  canvas.strokeRectangle(createCircle(30, 44, 12), colors.text, 8 * scale);
  canvas.strokePolyline(
    [
      [x + 42 * scale, y + 44 * scale],
      [x + 78 * scale, y + 44 * scale],
    ],
    colors.text,
    8 * scale,
  );
  canvas.fillRectangle(createCircle(54, 58, 4.5), colors.text);
  canvas.fillRectangle(createCircle(66, 58, 4.5), colors.text);
  canvas.fillRectangle(createCircle(78, 58, 4.5), colors.accentShadow);
}
