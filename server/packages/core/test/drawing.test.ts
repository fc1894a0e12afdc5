import { describe, expect, it } from 'vitest';
import {
  getDrawingAspectRatio,
  getDrawingBounds,
  getStrokePathAttributes,
  INK_COLORS,
  intersectsStroke,
  parseDrawing,
  renderDrawingSvg,
  serializeDrawing,
  type Stroke,
} from '../src/drawing';

const LINE: Stroke = {
  tool: 'pen',
  ink: 'graphite',
  width: 4,
  points: [
    [0, 0],
    [400, 0],
  ],
};

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

describe('parseDrawing', () => {
  it('reads what serializeDrawing wrote', () => {
    expect(parseDrawing(serializeDrawing({ strokes: [LINE] }))).toEqual({ strokes: [LINE] });
  });

  it.each([new Uint8Array([0xff, 0xd8]), encodeJson(null), encodeJson({ strokes: 1 })])(
    'returns null for bytes that are not a drawing (%#)',
    (bytes) => {
      expect(parseDrawing(bytes)).toBeNull();
    },
  );

  it.each([{ ink: '"/><script>' }, { width: '4' }, { points: [['0', 0]] }, { points: [] }])(
    'drops a stroke with %j',
    (invalidFields) => {
      const bytes = encodeJson({ strokes: [{ ...LINE, ...invalidFields }, LINE] });

      expect(parseDrawing(bytes)).toEqual({ strokes: [LINE] });
    },
  );
});

describe('geometry', () => {
  it('includes the stroke width in the bounds', () => {
    const { x, width } = getDrawingBounds({ strokes: [{ ...LINE, width: 60 }] });

    expect(x).toBeLessThan(-30);
    expect(x + width).toBeGreaterThan(430);
  });

  it('gives a straight line a moderate aspect ratio', () => {
    expect(getDrawingAspectRatio({ strokes: [LINE] })).toBeLessThan(4);
  });

  it('finds an intersection between two points of a stroke', () => {
    expect(intersectsStroke(LINE, [200, 6], 5)).toBe(true);
  });

  it('finds no intersection beyond the end of a stroke', () => {
    expect(intersectsStroke(LINE, [420, 0], 5)).toBe(false);
  });
});

describe('SVG output', () => {
  it('gives a single point a closed outline', () => {
    const { d } = getStrokePathAttributes({ ...LINE, points: [[5, 5]] }, 'light');

    expect(d).toMatch(/^M[\d. -]+Q[\d. -]+Z$/);
  });

  it('uses the ink colour for the tone of the paper', () => {
    expect(renderDrawingSvg({ strokes: [LINE] }, 'dark')).toContain(INK_COLORS.graphite.dark);
  });
});
