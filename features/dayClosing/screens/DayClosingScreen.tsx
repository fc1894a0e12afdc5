import type { CalendarDate } from '@dayleaf/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { loadDayReview } from '@/repositories/dayCloses';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { QueryView } from '@/shared/components/QueryView';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { ClosingForm } from '../components/ClosingForm';
import { ClosingLayout } from '../components/ClosingLayout';
import { ClosingSummary, type ClosingResult } from '../components/ClosingSummary';
import { useClosingDraft } from '../hooks/useClosingDraft';

function DayClosing({ date }: { date: CalendarDate }): ReactElement {
  const { timeZone } = useToday();
  const { draft, changeDraft, flushDraft } = useClosingDraft(date);
  const [result, setResult] = useState<ClosingResult>();
  const reviewQuery = useLocalQuery({
    queryKey: ['dayReview', date, timeZone],
    topics: ['item', 'routineLog', 'dayClose'],
    load: (database) => loadDayReview(database, date, timeZone),
  });

  if (result) return <ClosingSummary date={date} result={result} />;
  if (reviewQuery.data && draft)
    return (
      <ClosingForm
        date={date}
        review={reviewQuery.data}
        draft={draft}
        onChangeDraft={changeDraft}
        onBeforeSave={flushDraft}
        onClosed={setResult}
      />
    );
  return (
    <ClosingLayout subtitle={formatDate(date, 'long')}>
      <QueryView query={reviewQuery}>{() => null}</QueryView>
    </ClosingLayout>
  );
}

export function DayClosingScreen({
  route,
}: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const { today } = useToday();
  // A closing that runs past midnight stays on the day on which it began.
  const [openingDate] = useState(today);
  // A deep link can name any text, or a day that has not come yet.
  const { data: requestedDate } = z.iso.date().safeParse(route.params?.date);
  const date = requestedDate && requestedDate <= today ? requestedDate : openingDate;
  return <DayClosing key={date} date={date} />;
}
