import { createId } from '@dayleaf/core';
import { getRetrospectivePeriodError, type Period } from '@dayleaf/core/companion';
import { formatRecordValue, sumFieldValues } from '@dayleaf/core/records';
import { loadReport } from '../../retrospectives/report';
import { listRecords } from '../../retrospectives/repository';
import { writeOpening } from '../../retrospectives/write-retrospective';
import type { RecordField } from '../../sync/entities/notebook';
import { createNoticeCard } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { LabeledPeriod } from '../intents/intent';
import type { AnswerContext } from './answer-context';

export async function answerRecordTotal(
  { executor, ownerId, locale }: AnswerContext,
  fields: RecordField[],
  period: LabeledPeriod,
): Promise<CompanionReply> {
  const records = await listRecords(executor, ownerId, period);
  const sentences = fields.map(
    (field) =>
      `${field.name} adds up to ${formatRecordValue(field, sumFieldValues(records, field.id), locale)} ${period.label}.`,
  );
  return { text: sentences.join(' '), cards: [] };
}

export async function answerRetrospective(
  context: AnswerContext,
  { from, to }: Period,
): Promise<CompanionReply> {
  const { executor, ownerId, timeZone, locale } = context;
  const period = { from, to };
  const periodError = getRetrospectivePeriodError(period);
  if (periodError)
    return { text: '', cards: [createNoticeCard('Pick another period', periodError)] };
  return {
    text: writeOpening(await loadReport(executor, { ownerId, period, timeZone }, locale)),
    cards: [{ id: createId(), kind: 'retrospective', from, to }],
  };
}
