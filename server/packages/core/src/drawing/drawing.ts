import { INK_NAMES, type InkName } from './ink';

export type StrokePoint = [x: number, y: number];

export interface Stroke {
  tool: 'pen' | 'highlighter';
  ink: InkName;
  width: number;
  points: StrokePoint[];
}

/** The content of an attachment of DRAWING_CONTENT_TYPE. Strokes are in painting order. */
export interface Drawing {
  strokes: Stroke[];
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isStrokePoint(value: unknown): value is StrokePoint {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
}

function isStroke(value: unknown): value is Stroke {
  return (
    isRecord(value) &&
    (value.tool === 'pen' || value.tool === 'highlighter') &&
    INK_NAMES.some((inkName) => inkName === value.ink) &&
    Number.isFinite(value.width) &&
    Array.isArray(value.points) &&
    value.points.length > 0 &&
    value.points.every(isStrokePoint)
  );
}

/** Returns the valid strokes of `bytes`, or null when `bytes` is not a drawing. */
export function parseDrawing(bytes: Uint8Array): Drawing | null {
  try {
    const value: unknown = JSON.parse(new TextDecoder().decode(bytes));
    return isRecord(value) && Array.isArray(value.strokes)
      ? { strokes: value.strokes.filter(isStroke) }
      : null;
  } catch {
    return null;
  }
}

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

export function serializeDrawing(drawing: Drawing): Uint8Array {
  const json = JSON.stringify(drawing, (_key, value: unknown) =>
    typeof value === 'number' ? roundCoordinate(value) : value,
  );
  return new TextEncoder().encode(json);
}
