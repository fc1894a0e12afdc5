import { createId } from '@dayleaf/core';
import type { CompanionCard } from '../card-schemas';
import { createItemCard, createNoticeCard } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { Intent } from '../intents/intent';
import { answerChange } from './answer-change';
import type { AnswerContext } from './answer-context';
import { answerList } from './answer-list';
import { answerSearch } from './answer-search';
import { answerRecordTotal, answerRetrospective } from './answer-summary';
import { mergePronounChanges } from './merge-pronoun-changes';

const MAX_INTENT_COUNT = 100;
// Each of these scans the account's items, and can add 50 rows to the reply.
const MAX_LOOKUP_COUNT = 20;
const LOOKUP_KINDS = new Set(['change', 'list', 'find', 'total', 'retrospective']);
const PROPOSAL_KINDS = new Set(['createItem', 'createRecord', 'changeItem']);
const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

async function answerIntent(
  context: AnswerContext,
  intent: Intent,
  earlierCards?: CompanionCard[],
): Promise<CompanionReply> {
  switch (intent.kind) {
    case 'create':
      return { text: '', cards: [createItemCard(intent.item)] };
    case 'record': {
      const values = intent.values.map(({ field: { id, name, unit, kind }, value }) => ({
        fieldId: id,
        name,
        unit,
        kind,
        value,
      }));
      return {
        text: '',
        cards: [{ id: createId(), kind: 'createRecord', date: intent.date, values }],
      };
    }
    case 'change':
      return answerChange(context, intent, earlierCards);
    case 'list':
      return answerList(context, intent.filter);
    case 'find':
      return answerSearch(context, intent.query, intent.fallbackItem);
    case 'total':
      return answerRecordTotal(context, intent.fields, intent.period);
    case 'retrospective':
      return answerRetrospective(context, intent.period);
    case 'notice':
      return { text: '', cards: [createNoticeCard(intent.title, intent.message)] };
    case 'reply':
      return { text: intent.text, cards: [] };
  }
}

/** Cuts `intents` at the limits, and says how many were left out. */
function limitIntents(intents: Intent[]): Intent[] {
  const firstExcessLookup = intents.filter(({ kind }) => LOOKUP_KINDS.has(kind))[MAX_LOOKUP_COUNT];
  const count = Math.min(
    MAX_INTENT_COUNT,
    firstExcessLookup ? intents.indexOf(firstExcessLookup) : Infinity,
  );
  if (intents.length <= count) return intents;
  const message = `I took the first ${count} and left out the other ${intents.length - count}. Send those in another message.`;
  return [...intents.slice(0, count), { kind: 'notice', title: "That's a long list", message }];
}

function announceProposals(replies: CompanionReply[]): string {
  const count = replies
    .filter(({ text }) => text === '')
    .flatMap(({ cards }) => cards.filter(({ kind }) => PROPOSAL_KINDS.has(kind))).length;
  if (count === 0) return '';
  return `${COUNT_WORDS[count - 1] ?? count} ${count === 1 ? 'change' : 'changes'}, ready when you are.`;
}

/** Turns intents into one reply. It only reads the account's data. */
export async function answerIntents(
  context: AnswerContext,
  intents: Intent[],
): Promise<CompanionReply> {
  const replies: CompanionReply[] = [];
  for (const intent of limitIntents(mergePronounChanges(intents, context)))
    replies.push(await answerIntent(context, intent, replies.at(-1)?.cards));
  const sentences = new Set([...replies.map(({ text }) => text), announceProposals(replies)]);
  const text = [...sentences].filter(Boolean).join(' ');
  const cards = replies.flatMap((reply) => reply.cards);
  return { text: text === '' && cards.length === 0 ? 'I found nothing to add.' : text, cards };
}
