import { MAX_LET_GO_REASON_LENGTH, truncateText, type CalendarDate } from '@dayleaf/core';
import { capitalizeTitle, createPattern, removeQuotationMarks } from '@dayleaf/core/phrases';
import type { RequestedChange } from './intent';
import { findPriorityWording } from './parse-item-filter';

export interface ChangeWording {
  /** Each captures `name`, the words that name the item, and may capture `value`. */
  patterns: RegExp[];
  /** Wordings that may as well be a new to-do: "cancel Netflix", "finish the report". */
  ambiguousPatterns?: RegExp[];
  createChange(value: string, date: CalendarDate): RequestedChange | undefined;
}

const NAME = '(?<name>.+?)';
const DONE =
  '(?:all |now |already )?(?:done|complete|completed|finished|sorted|paid|taken care of)(?: now| already)?';
const REASON =
  '(?:(?:,? (?:because|since|as)(?: of)?|,? (?:with (?:the )?)?reason:?|[,:]| [-–—]) (?<value>.+))?';
const REFUSAL =
  "(?: won't| will not|'m not going to|'m not doing| (?:no longer|don'?t) need(?: to)?| don'?t want to(?=.+ any ?more))";
const LEVEL = '(?:highest|higher|high|top|medium|normal|lowest|lower|low|no)';

/** The first wording that fits a request decides. */
export const CHANGE_WORDINGS: ChangeWording[] = [
  {
    patterns: [
      createPattern`^(?:rename|retitle) (?<name>["“].+["”]) (?:to|as) (?<value>.+)$`,
      createPattern`^(?:rename|retitle|change the (?:name|title) of) ${NAME} (?:to|as|into|->|→) (?<value>.+)$`,
      createPattern`^change ${NAME}(?:(?:'s)? (?:name|title) to | to (?=["“]))(?<value>.+)$`,
    ],
    createChange(value) {
      const title = truncateText(removeQuotationMarks(value));
      return title ? { action: 'rename', title: capitalizeTitle(title) } : undefined;
    },
  },
  {
    patterns: [
      createPattern`^(?:set|change|raise|lower|bump) (?:the )?priority (?:of|for|on) ${NAME} (?:to|as) (?<value>\w+)$`,
      createPattern`^(?:set|change|raise|lower|make) ${NAME}(?:'s)? priority (?:to |as )?(?<value>${LEVEL}|none)$`,
      createPattern`^(?:make|mark|set|flag|change|give|move|bump) ${NAME} (?:as |to )?(?:an? )?(?<value>${LEVEL}[- ]priority|priority|(?:not |less )?(?:urgent|important))$`,
      createPattern`^(?<value>lower) (?:the )?priority (?:of|for|on) ${NAME}$`,
    ],
    ambiguousPatterns: [
      createPattern`^(?:set|change|mark) ${NAME} (?:as|to) (?<value>${LEVEL})$`,
      createPattern`^${NAME} is (?:now |very |really )?(?<value>${LEVEL} priority|(?:not )?(?:urgent|important))$`,
    ],
    createChange(value) {
      const priority = findPriorityWording(value);
      return priority && { action: 'reprioritize', priority };
    },
  },
  {
    patterns: [
      createPattern`^(?:prioriti[sz]e|flag|(?:raise|increase|bump) (?:the )?priority (?:of|for|on)) ${NAME}$`,
    ],
    createChange: () => ({ action: 'reprioritize', priority: 'high' }),
  },
  {
    patterns: [createPattern`^de-?prioriti[sz]e ${NAME}$`],
    createChange: () => ({ action: 'reprioritize', priority: 'low' }),
  },
  {
    patterns: [
      createPattern`^(?:unflag|(?:remove|clear) (?:the )?priority (?:of|from|on)) ${NAME}$`,
    ],
    createChange: () => ({ action: 'reprioritize', priority: 'none' }),
  },
  {
    patterns: [
      createPattern`^(?:unschedule|(?:remove|clear) (?:the )?(?:due )?(?:date|deadline) (?:of|from|on|for)) ${NAME}$`,
    ],
    createChange: () => ({ action: 'unschedule' }),
  },
  {
    patterns: [
      createPattern`^(?:re-?open|un-?(?:complete|check|tick)) ${NAME}$`,
      createPattern`^(?:mark|set) ${NAME} (?:as |to )?(?:not ${DONE}|undone|open|incomplete|unfinished)$`,
    ],
    createChange: () => ({ action: 'reopen' }),
  },
  {
    patterns: [
      createPattern`^(?:mark|set|move) ${NAME} (?:as |to )?${DONE}(?<day> (?:for |on )?\w+day)?$`,
      createPattern`^(?:(?:check|tick|cross|mark) off|mark (?:as )?${DONE}:?|(?:i'm |i am )?(?:done|finished) with|done:?) ${NAME}$`,
      createPattern`^(?:check|tick|cross) ${NAME}(?<! is| are| turned| switched) off(?: (?:my|the) list)?$`,
      createPattern`^(?:i(?:'ve| have)? )?(?:just |already |finally )?(?:finished|completed|done):? ${NAME}$`,
    ],
    ambiguousPatterns: [
      createPattern`^(?:complete|finish|close) ${NAME}$`,
      createPattern`^(?!get |have |make sure )${NAME}(?: is| are| was|'s| has been|[:,]| -)? ${DONE}$`,
    ],
    createChange: (_value, date) => ({ action: 'complete', date }),
  },
  {
    patterns: [
      createPattern`^(?:let(?:ting)? go(?: of)?|give up on|abandon|forget about|never ?mind(?: about)?):? ${NAME}${REASON}$`,
      createPattern`^let ${NAME} go${REASON}$`,
      createPattern`^i${REFUSAL} (?:do )?${NAME}(?: any ?more)?${REASON}$`,
    ],
    ambiguousPatterns: [
      createPattern`^(?:cancel|drop(?! off)|skip|scrap|ditch|forget) ${NAME}${REASON}$`,
      createPattern`^${NAME} (?:is|was|got) (?<value>cancell?ed|no longer needed)$`,
    ],
    createChange: (value, date) => ({
      action: 'letGo',
      date,
      reason: truncateText(capitalizeTitle(removeQuotationMarks(value)), MAX_LET_GO_REASON_LENGTH),
    }),
  },
  {
    patterns: [
      createPattern`^delete ${NAME}$`,
      createPattern`^(?:move|put|send) ${NAME} (?:to|in) (?:the )?trash$`,
      createPattern`^(?:remove|take) ${NAME} (?:from|off) (?:my|the) (?:\S+ )?(?:list|calendar|to-?dos|reminders)$`,
    ],
    ambiguousPatterns: [createPattern`^(?:remove|trash|erase|discard|get rid of) ${NAME}$`],
    createChange: () => ({ action: 'delete' }),
  },
];
