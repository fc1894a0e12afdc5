import {
  createDocument,
  createParagraph,
  getPlainText,
  MAX_DOCUMENT_BYTES,
  type DocumentNode,
} from '@dayleaf/core';
import { getSchema } from '@tiptap/core';
import { EditorState } from '@tiptap/pm/state';
import { StarterKit } from '@tiptap/starter-kit';
import fc from 'fast-check';
import { findExceededLimit } from '../dom/documentLimit';
import { repairDocument } from '../dom/repairDocument';
import { applyDocumentPatch, createDocumentPatch } from '../utils/documentPatch';

const schema = getSchema([StarterKit]);
const LINES = Array.from({ length: 1000 }, (_, index) => `Line ${index}`);

function createBulletList(lines: string[], ...nestedBlocks: DocumentNode[]): DocumentNode {
  return {
    type: 'bulletList',
    content: lines.map((line) => ({
      type: 'listItem',
      content: [createParagraph(line), ...nestedBlocks],
    })),
  };
}

function createState(content: DocumentNode[]) {
  return EditorState.create({ doc: schema.nodeFromJSON({ type: 'doc', content }) });
}

describe('document patches', () => {
  it.each([
    ['paragraphs', LINES.map(createParagraph), 1],
    ['list entries', [createBulletList(LINES)], 3],
  ])('carry only the edited line of 1,000 %s', (_name, content, position) => {
    const state = createState(content);

    const patch = createDocumentPatch(state.doc, state.tr.insertText('!', position).doc);

    expect(patch.nodes).toEqual([createParagraph('!Line 0')]);
  });

  it('keep a copy equal to the document through any edits', () => {
    const editArbitrary = fc.record({
      offset: fc.nat(),
      length: fc.nat(12),
      text: fc.constantFrom('', 'a', '\n'),
    });
    fc.assert(
      fc.property(fc.array(editArbitrary), (edits) => {
        let state = createState([
          createParagraph('First'),
          createBulletList(['One', 'Two', 'Three']),
          createParagraph('Last'),
        ]);
        let copy = applyDocumentPatch(
          createDocument('Stale'),
          createDocumentPatch(null, state.doc),
        );

        for (const { offset, length, text } of edits) {
          const from = offset % state.doc.content.size;
          const to = Math.min(from + length, state.doc.content.size);
          const transaction =
            text === '\n'
              ? state.tr.replaceWith(from, to, schema.node('paragraph'))
              : state.tr.insertText(text, from, to);
          copy = applyDocumentPatch(copy, createDocumentPatch(state.doc, transaction.doc));
          state = state.apply(transaction);
        }

        expect(copy).toEqual(state.doc.toJSON());
      }),
      { seed: 1 },
    );
  });
});

describe('repairDocument', () => {
  it('keeps the text of a block that the schema lacks', () => {
    const document = {
      type: 'doc',
      content: [{ type: 'callout', content: [createParagraph('Keep me')] }],
    };

    expect(repairDocument(schema, document)).toEqual(createDocument('Keep me'));
  });

  it.each([
    ['mark', { type: 'text', text: 'One', marks: [{ type: 'highlight' }] }],
    ['inline node', { type: 'mention', content: [{ type: 'text', text: 'One' }] }],
  ])('keeps a list around a %s that the schema lacks', (_name, node) => {
    const entry = { type: 'listItem', content: [{ type: 'paragraph', content: [node] }] };
    const document = { type: 'doc', content: [{ type: 'bulletList', content: [entry] }] };

    const repairedList = schema.nodeFromJSON(repairDocument(schema, document)).firstChild;

    expect(repairedList.toJSON()).toEqual(createBulletList(['One']));
  });

  it('keeps the text of known nodes in an invalid arrangement', () => {
    const list = { type: 'bulletList', content: [createParagraph('Keep me')] };

    expect(repairDocument(schema, { type: 'doc', content: [list] })).toEqual(
      createDocument('Keep me'),
    );
  });

  it('adds a line to type on after a final list', () => {
    const document = { type: 'doc', content: [createBulletList(['One'])] };

    expect(getPlainText(repairDocument(schema, document))).toBe('One\n');
  });
});

describe('findExceededLimit', () => {
  it('accepts 1,000 lines', () => {
    expect(findExceededLimit(createState(LINES.map(createParagraph)).doc)).toBeNull();
  });

  it('measures size in bytes, not characters', () => {
    const { doc } = createState([createParagraph('여'.repeat(MAX_DOCUMENT_BYTES / 2))]);

    expect(findExceededLimit(doc)).toBe('size');
  });

  it('reports lists that are nested too deeply', () => {
    const nestedList = LINES.slice(0, 20).reduce(
      (list, line) => createBulletList([line], list),
      createBulletList(['Innermost']),
    );

    expect(findExceededLimit(createState([nestedList]).doc)).toBe('depth');
  });
});
