import { createAlternation, createPattern } from '@dayleaf/core/phrases';
import type { Intent } from './intent';

const ABILITIES =
  'I can add to-dos, reminders, routines, events, memos and records, change the ones you have, ' +
  "tell you what's due or done, look back on a week or a month, and read a photo or PDF. " +
  "Try “Remind me to call Sam on Friday at 5” or “What's due tomorrow?”";
const CANNOT_HELP = `I can't help with that one. ${ABILITIES}`;

export const CANNOT_HELP_INTENT: Intent = { kind: 'reply', text: CANNOT_HELP };

const GREETING = createAlternation(`
  (?:hi+|hello+|hey+|hiya|howdy|yo|greetings)(?: there| again| dayleaf| companion)?,
  (?:good )?(?:morning|afternoon|evening), how are (?:you|u)(?: doing)?(?: today)?, how's it going,
  what'?s up, (?:nice|good|pleased) to (?:meet|see) you, (?:just )?checking in, merry christmas,
  happy (?:new year|holidays|[a-z]+day)`);
const THANKS =
  '(?:many )?(?:thanks|thank (?:you|u)|thx|ty|cheers)(?: a lot| so much| very much| again| for (?:that|(?:the|your) help))?';
const FAREWELL =
  'bye|goodbye|good ?night|(?:going|off) to (?:bed|sleep)(?: now)?|(?:see|talk to) (?:you|ya)(?: later| soon| tomorrow)?';
const INTERJECTION = createAlternation(`
  ok, okay, k, alright, right, cool, great, nice, good, fine, perfect, awesome, amazing, lovely,
  brilliant, interesting, yes, yep, yeah, yup, sure, no, nope, nah, please, maybe, well, wait, stop,
  sorry, oh+, ah+, hm+, um+, ugh+, oops, whoops, wow, yay, omg, meh, huh, lol, ha(?:ha)*, got it,
  (?:sounds|looks|all) good, (?:good|great|nice) (?:job|work|one), well done, love it, makes sense,
  not (?:now|really|sure), no (?:problem|worries), that's (?:all|it|helpful), never ?mind, nvm,
  nothing(?: much| else)?, do it, go ahead, accept, cancel`);
const HELP_REQUEST = createAlternation(`
  (?:can you |i need )?help(?: me)?, what (?:else )?(?:can|do) (?:you|i) (?:do|ask|say|help)(?: .+)?,
  (?:who|what) are you, how does this work, test(?:ing)?`);

/** Matches a message that has `wording`, and otherwise only greetings and interjections. */
function createTalkPattern(wording: string): RegExp {
  const filler = `(?:${GREETING}|${INTERJECTION})`;
  return createPattern`^(?:${filler} ){0,4}(?:${wording})(?: ${filler}){0,4}$`;
}

// The first pattern that fits decides.
const SMALL_TALK_REPLIES: [RegExp, string][] = [
  [createTalkPattern(HELP_REQUEST), ABILITIES],
  [createTalkPattern(FAREWELL), 'See you soon.'],
  [createTalkPattern(`(?<!no )${THANKS}`), "You're welcome."],
  [createTalkPattern(GREETING), `Hello! ${ABILITIES}`],
  [
    createTalkPattern(`${INTERJECTION}|no thanks|`),
    'Nothing changes until you tap Accept on a card. What else can I do?',
  ],
];

const ATTACHMENT =
  '(?:this|these|it|(?:this|the|my) (?:attached )?(?:photo|picture|pdf|file|attachment))';
const OPEN_THE_ITEM = "I can't do that for you, but you can once you open the item.";

const UNSUPPORTED_REQUEST_REPLIES: [RegExp, string][] = [
  [
    createPattern`^(?:read|scan|summari[sz]e|look at|add|save|import) ${ATTACHMENT}$`,
    'I have no photo or PDF to read.',
  ],
  [
    /^(?:undo|revert)(?: that| it| this)?$/i,
    'Nothing changes until you tap Accept. If you already did, tell me what to change back.',
  ],
  [/^(?:the )?(?:first|second|third|last|other) one$/i, 'Tap the one you mean on its card.'],
  [
    /^(?:create|add|make|start|new) (?:an? )?(?:new )?(?:project|board|folder|page)(?: called| named| for|:|$)/i,
    "I can't make projects, boards, folders or pages. You can start them in Projects and Notebook.",
  ],
  [
    /^clear my (?:day|schedule|calendar|list)\b/i,
    'Tell me where it should go, like “Move everything due today to Monday”.',
  ],
  [/^(?:tag|label) .+ (?:as|with) #?\S+$/i, OPEN_THE_ITEM],
  [
    /^(?:un)?archive (?:it|that|.+ (?:list|memo|note|routine|reminder|event|to-?do|task))$/i,
    OPEN_THE_ITEM,
  ],
  [/^(?:translate \S+ (?:in)?to \w+|define \w+|[\d.]+ ?[+*x×÷] ?[\d.]+)$/i, CANNOT_HELP],
];

function findReply(text: string, replies: [RegExp, string][]): Intent | undefined {
  const reply = replies.find(([pattern]) => pattern.test(text))?.[1];
  return reply ? { kind: 'reply', text: reply } : undefined;
}

/** Answers a greeting, thanks or an interjection. */
export function parseSmallTalk(text: string): Intent | undefined {
  return findReply(text.replace(/[^\p{L}\p{N}']+/gu, ' ').trim(), SMALL_TALK_REPLIES);
}

/** Declines a request that is addressed to the companion, and would otherwise become a to-do. */
export function parseUnsupportedRequest(text: string): Intent | undefined {
  return findReply(text, UNSUPPORTED_REQUEST_REPLIES);
}
