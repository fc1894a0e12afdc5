import { Node, type Attribute, type Extensions } from '@tiptap/core';
import { TaskList } from '@tiptap/extension-list';
import { ReactNodeViewRenderer } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import type { MediaType } from '@/services/platform/richEditor';
import { parseLinkUrl } from '@/shared/utils/linkUrl';
import { ChecklistItem } from './checklistItem';
import { MediaBlock } from './MediaBlock';

const MEDIA_ATTRIBUTES: Record<string, Partial<Attribute>> = {
  attachmentId: { default: null },
  aspectRatio: { default: null },
  widthRatio: { default: 1 },
};

/** The HTML form exists for cut and paste. Images from other apps do not match it, and are left out. */
function createMediaNode(name: MediaType): Node {
  return Node.create({
    name,
    group: 'block',
    atom: true,
    addAttributes: () => MEDIA_ATTRIBUTES,
    parseHTML: () => [{ tag: `figure[data-type="${name}"][attachmentid]` }],
    renderHTML: ({ HTMLAttributes }) => ['figure', { ...HTMLAttributes, 'data-type': name }],
    addNodeView: () =>
      ReactNodeViewRenderer(MediaBlock, { className: 'media-container', stopEvent: () => true }),
  });
}

export const DOCUMENT_EXTENSIONS: Extensions = [
  StarterKit.configure({
    // Following a link would navigate the WebView away from the editor. The link sheet opens it instead.
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      isAllowedUri: (url) => parseLinkUrl(url ?? '') !== null,
    },
  }),
  TaskList,
  ChecklistItem,
  createMediaNode('photo'),
  createMediaNode('drawing'),
];
