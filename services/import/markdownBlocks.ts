import { createParagraph, type DocumentNode } from '@dayleaf/core';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { isSafeLinkUrl } from '@/shared/utils/linkUrl';

/** The lexer takes quadratic time on some input. Trello and Todoist allow 16,384 characters. */
const MAX_MARKDOWN_LENGTH = 16_384;
const MARKDOWN_SYNTAX = /[*_`~[\\]|https?:|^\s*(?:[-+#>]|\d+[.)] )/m;

type Marks = NonNullable<DocumentNode['marks']>;

/** `Token` also covers the tokens of extensions, of which this lexer has none. */
function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

function createTextNodes(text: string, marks: Marks): DocumentNode[] {
  if (text === '') return [];
  return [marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text }];
}

function convertInlineTokens(tokens: Token[] | undefined, marks: Marks = []): DocumentNode[] {
  return narrowTokens(tokens).flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return convertInlineTokens(token.tokens, [...marks, { type: 'bold' }]);
      case 'em':
        return convertInlineTokens(token.tokens, [...marks, { type: 'italic' }]);
      case 'del':
        return convertInlineTokens(token.tokens, [...marks, { type: 'strike' }]);
      case 'codespan':
        return createTextNodes(token.text, [{ type: 'code' }]);
      case 'br':
        return [{ type: 'hardBreak' }];
      case 'escape':
        return createTextNodes(token.text, marks);
      case 'link':
      case 'image':
        return isSafeLinkUrl(token.href)
          ? createTextNodes(token.text || token.href, [
              ...marks,
              { type: 'link', attrs: { href: token.href } },
            ])
          : createTextNodes(token.raw, marks);
      default:
        return createTextNodes(token.raw, marks);
    }
  });
}

function convertList({ items, ordered, start }: Tokens.List): DocumentNode {
  const isChecklist = items.some((item) => item.task);
  const content = items.map(({ tokens, checked = false }) => {
    const blocks = convertBlockTokens(tokens);
    // The editor requires a list entry to start with a paragraph.
    if (blocks[0]?.type !== 'paragraph') blocks.unshift(createParagraph(''));
    return isChecklist
      ? { type: 'taskItem', attrs: { checked }, content: blocks }
      : { type: 'listItem', content: blocks };
  });
  if (isChecklist) return { type: 'taskList', content };
  return ordered
    ? { type: 'orderedList', attrs: { start }, content }
    : { type: 'bulletList', content };
}

function convertBlockTokens(tokens: Token[]): DocumentNode[] {
  return narrowTokens(tokens).flatMap((token): DocumentNode | DocumentNode[] => {
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return { type: 'paragraph', content: convertInlineTokens(token.tokens) };
      case 'heading':
        return {
          type: 'heading',
          attrs: { level: token.depth },
          content: convertInlineTokens(token.tokens),
        };
      case 'list':
        return convertList(token);
      case 'blockquote': {
        const content = convertBlockTokens(token.tokens);
        return content.length > 0 ? { type: 'blockquote', content } : [];
      }
      case 'code':
        return { type: 'codeBlock', content: createTextNodes(token.text, []) };
      case 'hr':
        return { type: 'horizontalRule' };
      default:
        return parsePlainText(token.raw);
    }
  });
}

export function parsePlainText(text: string): DocumentNode[] {
  const trimmedText = text.trim();
  return trimmedText === '' ? [] : trimmedText.split('\n').map(createParagraph);
}

/** Returns `text` as rich text blocks. What the editor lacks, such as a table, stays as it is written. */
export function parseMarkdown(text: string): DocumentNode[] {
  if (text.length > MAX_MARKDOWN_LENGTH || !MARKDOWN_SYNTAX.test(text)) return parsePlainText(text);
  try {
    return convertBlockTokens(Lexer.lex(text, { gfm: true, breaks: true }));
  } catch {
    // Thousands of nested quotations or lists overflow the stack.
    return parsePlainText(text);
  }
}

export function createHeading(text: string): DocumentNode {
  return { type: 'heading', attrs: { level: 3 }, content: createTextNodes(text, []) };
}
