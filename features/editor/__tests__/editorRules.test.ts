import { createChecklist, createDocument } from '@dayleaf/core';
import { parseLinkUrl } from '@/shared/utils/linkUrl';
import { getCaretScrollOffset } from '../utils/caretScrollOffset';
import { getMediaAttributes } from '../utils/mediaAttributes';
import { listPreviewRows } from '../utils/previewRows';

describe('parseLinkUrl', () => {
  it.each([
    [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
    ['example.com:8080', 'https://example.com:8080'],
    ['http://example.com', 'http://example.com'],
    ['mina@example.com', 'mailto:mina@example.com'],
    ['tel:+15550100', 'tel:+15550100'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(parseLinkUrl(text)).toBe(expectedUrl);
  });

  it.each([
    'javascript:alert(1)',
    'JavaScript://example.com',
    'data:text/html,a',
    'file:///notes.txt',
    'two words',
    '',
  ])('refuses %j', (text) => {
    expect(parseLinkUrl(text)).toBeNull();
  });
});

describe('getCaretScrollOffset', () => {
  const viewport = { offset: 100, height: 300 };

  it('does not scroll to a visible caret', () => {
    expect(getCaretScrollOffset({ top: 200, bottom: 220 }, viewport)).toBeNull();
  });

  it('scrolls down to a caret below the viewport', () => {
    expect(getCaretScrollOffset({ top: 500, bottom: 520 }, viewport)).toBe(244);
  });

  it('scrolls up no further than the top', () => {
    expect(getCaretScrollOffset({ top: 10, bottom: 30 }, viewport)).toBe(0);
  });
});

describe('getMediaAttributes', () => {
  it('replaces out-of-range values with usable ones', () => {
    expect(getMediaAttributes({ aspectRatio: 'wide', widthRatio: 40 })).toMatchObject({
      aspectRatio: 4 / 3,
      widthRatio: 1,
    });
  });
});

describe('listPreviewRows', () => {
  it('stops at maxRowCount', () => {
    expect(listPreviewRows(createDocument('a\nb\nc'), 2)).toHaveLength(2);
  });

  it('marks a checked entry of a checklist', () => {
    const document = { type: 'doc', content: [createChecklist([{ text: 'Milk', checked: true }])] };

    expect(listPreviewRows(document, 5)).toMatchObject([
      { listDepth: 1, marker: { isChecked: true } },
    ]);
  });
});
