import { getStrokePathAttributes, type PaperTone, type Stroke } from '@dayleaf/core/drawing';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

// Computing an outline is the costly part of a render, and a finished stroke never changes.
const StrokePath = memo(function StrokePath({
  stroke,
  tone,
}: {
  stroke: Stroke;
  tone: PaperTone;
}): ReactElement {
  return <Path {...getStrokePathAttributes(stroke, tone)} />;
});

export function StrokePaths({
  strokes,
  tone,
}: {
  strokes: Stroke[];
  tone: PaperTone;
}): ReactElement[] {
  return strokes.map((stroke, index) => <StrokePath key={index} stroke={stroke} tone={tone} />);
}
