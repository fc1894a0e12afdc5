import { parseItemPhrase } from '@dayleaf/core';
import { createAlternation, createWordPattern } from '@dayleaf/core/phrases';
import type { Executor } from '../../../db/database';
import { loadAnswerContext } from '../answers/answer-context';
import { answerIntents } from '../answers/answer-intents';
import { readDocuments } from '../documents/read-documents';
import { parseDocument } from '../intents/documents/parse-document';
import { parseMessage } from '../intents/parse-message';
import { splitLines } from '../intents/split-clauses';
import type { CompanionEngine } from './engine';

const MAX_INSTRUCTION_LENGTH = 200;
const ATTACHMENT_REFERENCE = createWordPattern`${createAlternation(`
  this(?! (?:week|month|year|morning|afternoon|evening|[a-z]+day)), these, it, here, attach[a-z]+,
  photo, picture, image, screenshot, pdf, file, document, scan, extract, as an?,
  (?:the|my) (?:bill|invoice|booking|ticket), ^(?:please )?(?:read|add|save|import|summari[sz]e)$`)}`;

/** V8 compiles a pattern over its first two uses, which would add about 250 ms to the first request. */
function compilePhrasePatterns(): void {
  const options = { referenceTime: new Date(), timeZone: 'UTC', locale: 'en' };
  for (const text of ['Call in 2 days at 9', 'Call in 3 days at 5pm'])
    parseItemPhrase(text, options);
}

/** Understands English by rules. It needs no model and no network. */
export function createBuiltInEngine(executor: Executor): CompanionEngine {
  compilePhrasePatterns();
  return {
    async complete(input, attachments) {
      const { texts, notices } = await readDocuments(attachments, input.signal);
      const context = await loadAnswerContext(executor, input);
      // "Add this to my calendar" says what to do with the files, and is not a to-do of its own.
      const isInstruction =
        attachments.length > 0 &&
        input.text.length <= MAX_INSTRUCTION_LENGTH &&
        ATTACHMENT_REFERENCE.test(input.text);
      const instruction = isInstruction ? splitLines(input.text).join(' ') : '';
      return answerIntents(context, [
        ...(isInstruction ? [] : parseMessage(input.text, context)),
        ...texts.flatMap((text) => parseDocument(text, instruction, context)),
        ...notices,
      ]);
    },
  };
}
