import { getCalendarDate } from '@dayleaf/core';
import type { Executor } from '../../../db/database';
import { listRecordFields } from '../../retrospectives/repository';
import type { CompanionInput } from '../engines/engine';
import type { IntentContext } from '../intents/intent';
import type { ItemScope } from '../item-repository';

export type AnswerContext = IntentContext & ItemScope;

export async function loadAnswerContext(
  executor: Executor,
  input: CompanionInput,
): Promise<AnswerContext> {
  return {
    ...input,
    executor,
    today: getCalendarDate(input.referenceTime, input.timeZone),
    recordFields: await listRecordFields(executor, input.ownerId),
  };
}
