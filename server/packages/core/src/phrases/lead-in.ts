import { startsWithTaskVerb } from './vocabulary/context';
import { createAlternation, createPattern } from './vocabulary/pattern';

export type PhraseItemType = 'todo' | 'routine' | 'memo' | 'reminder' | 'event';

const COURTESY_PREFIX = createPattern`^(?:${createAlternation(`
  (?:hey|hi|hello)(?: there| dayleaf)?, ok(?:ay)?, oh, also, and, then, just, actually, please, pls, plz,
  kindly, (?:can|could|would|will) (?:you|u), i(?:['’]d| would) like you to, i (?:want|need) you to`)}[,!.]? ){1,6}`;
const COURTESY_SUFFIX =
  /(?:,? (?:please|pls|plz)|(?:[,.!]|(?<=\?)) (?:thanks|thank you|thx))[.!?]?$/i;

const CREATE_VERB = createAlternation(`
  add, create, make, set(?: up)?, put(?: in)?, schedule, start, save, take, log, give, i need, i want`);
const CREATE = `(?:${CREATE_VERB}(?: me)? (?:an? |another )?(?:new |quick )?|new )`;
const NAMING = '(?: ?[:,–—-] ?| (?:too?|that|about|for|of|called|named|titled|saying) | |$)';
const DESTINATION = '(?:to|on|in|into|onto|as) (?:my |the |an? )?';

function createTypePrefix(nouns: string, otherWordings: string): RegExp {
  return createPattern`^(?:(?:${CREATE}(?:${nouns})|${otherWordings})${NAMING}|(?:${nouns})(?: ?: ?| [–—-] ))`;
}

const TYPE_WORDINGS: { type: PhraseItemType; prefix: RegExp; suffix: RegExp }[] = [
  {
    type: 'reminder',
    prefix: createTypePrefix(
      'reminder|alarm|alert',
      "(?:remind|ping|alert|notify|nudge) (?:me|us)|don['’]?t let me forget|reminder",
    ),
    suffix: createPattern`(?: ${DESTINATION}reminders?|,? (?:and )?remind me)$`,
  },
  {
    type: 'memo',
    prefix: createTypePrefix(
      'note|memo|idea|thought',
      '(?:note|memo) to self|(?:jot|note|write) (?:this )?down|(?:note|remember)(?= that )',
    ),
    suffix: createPattern` (?:(?:to|in|into) my (?:notes|memos)|as an? (?:note|memo))$`,
  },
  {
    type: 'event',
    prefix: createTypePrefix(
      '(?:calendar |timeline )?event',
      `(?:add|put) ${DESTINATION}(?:calendar|timeline)|(?:i|we) have an?(?= (?:\\w+ )?(?:appointment|meeting|interview|flight|party))`,
    ),
    suffix: createPattern` (?:${DESTINATION}(?:calendar|timeline)|as an event)$`,
  },
  {
    type: 'routine',
    prefix: createTypePrefix('routine|habit', `(?:add|put) ${DESTINATION}routines`),
    suffix: createPattern` (?:to my (?:routines|habits)|as a (?:routine|habit))$`,
  },
  {
    type: 'todo',
    prefix: createTypePrefix(
      'to[- ]?do(?: item)?|task',
      createAlternation(`
        todo,
        (?:add|put) ${DESTINATION}(?:to[- ]?do )?list,
        (?:don['’]?t|do not) forget,
        (?:(?:i|we) )?(?:really |still |also )?(?:remember|make sure|need|have|want|ought)(?= to ),
        (?:i['’]ve )?got(?= to ),
        (?:i|we) (?:must|should|gotta),
        i(?:['’]ll| will)(?! (?:not|be|never) ),
        gotta`),
    ),
    suffix: createPattern` (?:(?:to|on|onto) (?:my|the) (?:(?:to[- ]?do |task |shopping |grocery )?list|to-?dos|tasks)|as a (?:to-?do|task))$`,
  },
];

const OBLIGATION = /^(?:i|we) (?:(?:need|have|want) to|must|should) /i;

/** Removes greetings, "could you" and "please". */
export function removeCourtesies(text: string): string {
  const request = text.replace(COURTESY_PREFIX, '');
  const wasQuestion = /\b(?:you|u)\b/i.test(text.slice(0, text.length - request.length));
  const bareRequest = request.replace(COURTESY_SUFFIX, '');
  return wasQuestion ? bareRequest.replace(/\?$/, '') : bareRequest;
}

/** Separates words such as "remind me to" from the subject. `type` is null when `text` names none. */
export function parseLeadIn(text: string): { type: PhraseItemType | null; subject: string } {
  const request = removeCourtesies(text).replace(/(?<!\.\w?)\.$/, '');
  for (const { type, prefix, suffix } of TYPE_WORDINGS) {
    if (prefix.test(request))
      return {
        type,
        subject: request.replace(prefix, '').replace(suffix, '').replace(OBLIGATION, ''),
      };
  }
  const object = request.replace(/^(?:add|put|save):? /i, '');
  const wording = TYPE_WORDINGS.find(({ suffix }) => suffix.test(request));
  if (wording && (object !== request || wording.type === 'reminder'))
    return { type: wording.type, subject: object.replace(wording.suffix, '') };
  // "Add buy milk" adds a to-do, but "Add water to the radiator" is one.
  const addsTask = /^add/i.test(request) && startsWithTaskVerb(object) && !/ to /i.test(object);
  return { type: null, subject: addsTask ? object : request };
}
