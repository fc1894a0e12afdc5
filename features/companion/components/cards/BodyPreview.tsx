import { useState, type ReactElement } from 'react';
import { Touchable } from '@/shared/components/Touchable';
import { CardNote } from './CardDetails';

const COLLAPSED_LINE_COUNT = 4;
const MAX_SHORT_TEXT_LENGTH = 160;

/** The notes of a proposed item. Long ones, such as the text of a PDF, expand on a tap. */
export function BodyPreview({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isShort =
    text.length <= MAX_SHORT_TEXT_LENGTH && text.split('\n').length <= COLLAPSED_LINE_COUNT;
  if (isShort) return <CardNote text={text} />;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <CardNote text={text} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT} />
      <CardNote text={isExpanded ? 'Show less' : 'Show all'} color="accent" />
    </Touchable>
  );
}
