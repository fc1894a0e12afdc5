import type { Intent, IntentContext } from '../intents/intent';
import { parsePronoun } from './pronouns';
import { reviseDraft } from './resolve-change';

function mergeIntentPair(
  previous: Intent,
  intent: Intent,
  context: IntentContext,
): Intent | undefined {
  if (intent.kind !== 'change' || typeof intent.target !== 'string') return undefined;
  if (parsePronoun(intent.target) !== 'one') return undefined;
  if (previous.kind === 'create') {
    const item = reviseDraft(previous.item, intent.change, context);
    return item && { kind: 'create', item };
  }
  const isUndecided =
    previous.kind === 'change' &&
    previous.change.action === 'reschedule' &&
    previous.change.isUnresolved;
  return isUndecided ? { ...previous, change: intent.change } : undefined;
}

/** Makes one intent of "Book the vet. Make it urgent", and of "Can't make the dentist, push it a week". */
export function mergePronounChanges(intents: Intent[], context: IntentContext): Intent[] {
  const mergedIntents: Intent[] = [];
  for (const intent of intents) {
    const previous = mergedIntents.at(-1);
    const mergedIntent = previous && mergeIntentPair(previous, intent, context);
    if (mergedIntent) mergedIntents.pop();
    mergedIntents.push(mergedIntent ?? intent);
  }
  return mergedIntents;
}
