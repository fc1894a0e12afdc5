import type { Intent } from './intent';

const ABILITIES =
  'I can add to-dos, reminders, routines, events, memos and records, change the ones you have, ' +
  'tell you what’s due or done, look back on a week or a month, and read a photo or PDF. ' +
  'Try “Remind me to call Sam on Friday at 5” or “What’s due tomorrow?”';

export const CANNOT_HELP_INTENT: Intent = {
  kind: 'reply',
  text: `I can’t help with that one. ${ABILITIES}`,
};

const REPLIES: [RegExp, string][] = [
  [
    /^(?:(?:hi+|hello+|hey+|hiya|howdy|yo|greetings|(?:good )?(?:morning|afternoon|evening))(?: there| again| dayleaf| companion)?[,!]? ?)?(?:how are you(?: doing)?(?: today)?|how's it going|what'?s up)?$/i,
    `Hello! ${ABILITIES}`,
  ],
  [
    /^(?:(?:hi|hello|hey)[,!]? )?(?:(?:can you |please |i need )?help(?: me)?|what (?:else )?(?:can|do) (?:you|i) (?:do|ask|say|help)\b.*|(?:who|what) are you|how does this work|test(?:ing)?)$/i,
    ABILITIES,
  ],
  [
    /^(?:(?:ok|okay|great|perfect|many),? )?(?:thanks?(?: you)?|thx|ty|cheers)(?: a lot| so much| very much)?$/i,
    'You’re welcome.',
  ],
  [/^(?:bye|goodbye|good ?night|see you(?: later| tomorrow)?)$/i, 'See you soon.'],
  [
    /^(?:ok|okay|cool|great|nice|perfect|yes|yep|yeah|sure|no|nope|no thanks|yes please|do it|accept|cancel|undo|never ?mind|lol|hm+)$/i,
    'Nothing changes until you tap Accept on a card. What else can I do?',
  ],
  [
    /^(?:read|scan|summari[sz]e|look at|add|save|import) (?:this|these|it|(?:this|the|my) (?:attached )?(?:photo|picture|pdf|file|attachment))$/i,
    'I have no photo or PDF to read.',
  ],
  [
    /^(?:i(?:'m| am| feel)(?: feeling)?(?: so| very| really| a bit)? \w+(?: today)?|i love you|you(?:'re| are) .+)$/i,
    `I’m better with plans than with conversation. ${ABILITIES}`,
  ],
];

export function parseSmallTalk(text: string): Intent | undefined {
  const words = text.replace(/[^\p{L}\p{N}]{1,20}$/u, '');
  const reply = REPLIES.find(([pattern]) => pattern.test(words))?.[1];
  return reply ? { kind: 'reply', text: reply } : undefined;
}
