import { getDueDate, type CalendarDate } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import type { DayClosing } from '@/services/commands/dayClosing';
import type { Item } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { getDayNames } from '../utils/dayNames';
import { TodoDecisionRow } from './TodoDecisionRow';

/** A long backlog is revealed in steps, so that the mood and the note stay within reach. */
const TODO_PAGE_SIZE = 15;
const MIN_BULK_MOVE_COUNT = 3;

type Decisions = DayClosing['decisionsByItemId'];

interface OpenTodosProps {
  date: CalendarDate;
  todos: Item[];
  decisionsByItemId: Decisions;
  onChange(decisionsByItemId: Decisions): void;
}

export function OpenTodos({
  date,
  todos,
  decisionsByItemId,
  onChange,
}: OpenTodosProps): ReactElement {
  const { today, timeZone } = useToday();
  const [visibleCount, setVisibleCount] = useState(TODO_PAGE_SIZE);
  const { nextDayName } = getDayNames(date, today);
  const undecidedTodos = todos.filter(({ id }) => !decisionsByItemId[id]?.action);

  function moveUndecidedTodos(): void {
    const moves = undecidedTodos.map(
      ({ id }) => [id, { ...decisionsByItemId[id], action: 'move' }] as const,
    );
    onChange({ ...decisionsByItemId, ...Object.fromEntries(moves) });
  }

  if (todos.length === 0)
    return <Banner tone="accent" icon="check-circle" message="Nothing left to settle." />;
  return (
    <>
      {todos.slice(0, visibleCount).map((todo) => {
        const dueDate = getDueDate(todo, timeZone) ?? date;
        return (
          <TodoDecisionRow
            key={todo.id}
            title={todo.title}
            overdueLabel={dueDate < date ? formatRelativeDate(dueDate, today) : undefined}
            nextDayName={nextDayName}
            decision={decisionsByItemId[todo.id] ?? {}}
            onChange={(decision) => onChange({ ...decisionsByItemId, [todo.id]: decision })}
          />
        );
      })}
      {todos.length > visibleCount && (
        <Button
          label={`Show more (${todos.length - visibleCount} left)`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + TODO_PAGE_SIZE)}
        />
      )}
      {undecidedTodos.length >= MIN_BULK_MOVE_COUNT && (
        <Button
          label={`Move ${undecidedTodos.length === todos.length ? 'all' : 'the rest'} to ${nextDayName}`}
          icon="sunrise"
          variant="tinted"
          onPress={moveUndecidedTodos}
        />
      )}
    </>
  );
}
