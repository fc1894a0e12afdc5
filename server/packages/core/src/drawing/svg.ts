import { getStroke } from 'perfect-freehand';
import { roundCoordinate, type Drawing, type Stroke } from './drawing';
import { getDrawingBounds } from './geometry';
import { INK_COLORS, type PaperTone } from './ink';

const TOOL_STYLES = {
  pen: { thinning: 0.35, opacity: 1 },
  highlighter: { thinning: 0, opacity: 0.35 },
};

/** The attributes of the SVG `path` that paints a stroke. */
export interface StrokePathAttributes {
  d: string;
  fill: string;
  fillOpacity: number;
}

function getOutlinePath({ tool, width, points }: Stroke): string {
  const { thinning } = TOOL_STYLES[tool];
  const outline = getStroke(points, { size: width, thinning, streamline: 0.35, last: true });
  // Each outline point is the control point of a curve that ends halfway to the next.
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    return [x, y, (x + nextX) / 2, (y + nextY) / 2].map(roundCoordinate);
  });
  const start = curves.at(-1)?.slice(2);
  return start ? `M${start.join(' ')}Q${curves.flat().join(' ')}Z` : '';
}

export function getStrokePathAttributes(stroke: Stroke, tone: PaperTone): StrokePathAttributes {
  return {
    d: getOutlinePath(stroke),
    fill: INK_COLORS[stroke.ink][tone],
    fillOpacity: TOOL_STYLES[stroke.tool].opacity,
  };
}

/** Returns a standalone SVG document. It holds only numbers and known colours, so it is safe to inline. */
export function renderDrawingSvg(drawing: Drawing, tone: PaperTone): string {
  const { x, y, width, height } = getDrawingBounds(drawing);
  const paths = drawing.strokes.map((stroke) => {
    const { d, fill, fillOpacity } = getStrokePathAttributes(stroke, tone);
    return `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}">${paths.join('')}</svg>`;
}
