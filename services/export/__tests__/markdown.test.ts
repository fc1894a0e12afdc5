import { createChecklist, createParagraph, type DocumentNode } from '@dayleaf/core';
import { renderMarkdown } from '../markdown';

function renderBlocks(...content: DocumentNode[]) {
  return renderMarkdown('', { type: 'doc', content }, () => null).trimEnd();
}

function createMarkedParagraph(
  text: string,
  mark: { type: string; attrs?: Record<string, unknown> },
) {
  return {
    type: 'paragraph',
    content: [
      { type: 'text', text, marks: [mark] },
      { type: 'text', text: 'after' },
    ],
  };
}

it('starts with the title as a heading', () => {
  expect(renderMarkdown('Trip', null, () => null)).toBe('# Trip\n');
});

it('keeps spaces outside emphasis', () => {
  expect(renderBlocks(createMarkedParagraph('bold ', { type: 'bold' }))).toBe('**bold** after');
});

it('encodes parentheses in a link', () => {
  const mark = { type: 'link', attrs: { href: 'https://example.com/a_(b)' } };

  expect(renderBlocks(createMarkedParagraph('site ', mark))).toBe(
    '[site](https://example.com/a_%28b%29) after',
  );
});

it('keeps only the text of a link with an unsafe scheme', () => {
  const mark = { type: 'link', attrs: { href: 'javascript:alert(1)' } };

  expect(renderBlocks(createMarkedParagraph('site ', mark))).toBe('site after');
});

it.each([
  ['# not a heading', '\\# not a heading'],
  ['1. not a list', '1\\. not a list'],
  ['2 * 3 <b>', '2 \\* 3 \\<b\\>'],
  ['costs $& more', 'costs $& more'],
])('keeps %j literal', (text, expectedMarkdown) => {
  expect(renderBlocks(createParagraph(text))).toBe(expectedMarkdown);
});

it('indents a checklist inside a numbered list', () => {
  const checklist = createChecklist([
    { text: 'Socks', checked: true },
    { text: 'Hat', checked: false },
  ]);
  const list = {
    type: 'orderedList',
    content: [{ type: 'listItem', content: [createParagraph('Pack'), checklist] }],
  };

  expect(renderBlocks(list)).toBe('1. Pack\n   - [x] Socks\n   - [ ] Hat');
});

it('marks where a missing photo belongs', () => {
  expect(renderBlocks({ type: 'photo', attrs: { attachmentId: 'absent' } })).toContain(
    'Photo missing',
  );
});
