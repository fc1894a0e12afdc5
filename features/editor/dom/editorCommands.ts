import type { ChainedCommands, Editor } from '@tiptap/core';
import type { EditorCommand, SelectionState, TextFormat } from '@/services/platform/richEditor';
import { clampWidthRatio } from '../utils/mediaAttributes';

interface FormatDefinition {
  format: TextFormat;
  /** The Tiptap node or mark that shows the format. */
  typeName: string;
  attributes?: Record<string, unknown>;
  toggle(chain: ChainedCommands): ChainedCommands;
}

const FORMAT_DEFINITIONS: FormatDefinition[] = [
  { format: 'bold', typeName: 'bold', toggle: (chain) => chain.toggleBold() },
  { format: 'italic', typeName: 'italic', toggle: (chain) => chain.toggleItalic() },
  {
    format: 'heading',
    typeName: 'heading',
    attributes: { level: 1 },
    toggle: (chain) => chain.toggleHeading({ level: 1 }),
  },
  {
    format: 'subheading',
    typeName: 'heading',
    attributes: { level: 2 },
    toggle: (chain) => chain.toggleHeading({ level: 2 }),
  },
  { format: 'bulletList', typeName: 'bulletList', toggle: (chain) => chain.toggleBulletList() },
  { format: 'orderedList', typeName: 'orderedList', toggle: (chain) => chain.toggleOrderedList() },
  { format: 'taskList', typeName: 'taskList', toggle: (chain) => chain.toggleTaskList() },
];

export function getSelectionState(editor: Editor): SelectionState {
  return {
    activeFormats: FORMAT_DEFINITIONS.filter(({ typeName, attributes }) =>
      editor.isActive(typeName, attributes),
    ).map(({ format }) => format),
    linkUrl: editor.getAttributes('link').href ?? null,
    canUndo: editor.can().undo(),
    canRedo: editor.can().redo(),
  };
}

function setLink(editor: Editor, url: string | null): boolean {
  const chain = editor.chain().focus().extendMarkRange('link');
  if (url === null) return chain.unsetLink().run();
  if (!editor.state.selection.empty || editor.isActive('link'))
    return chain.setLink({ href: url }).run();
  // With nothing selected the address is its own text. The space keeps later typing out of the link.
  return chain
    .insertContent([
      {
        type: 'text',
        text: url.replace(/^\w+:\/*/, ''),
        marks: [{ type: 'link', attrs: { href: url } }],
      },
      { type: 'text', text: ' ' },
    ])
    .run();
}

function getListItemType(editor: Editor): string {
  return editor.isActive('taskItem') ? 'taskItem' : 'listItem';
}

/** Returns whether `command` applied. */
export function runEditorCommand(editor: Editor, command: EditorCommand): boolean {
  switch (command.type) {
    case 'toggleFormat': {
      const definition = FORMAT_DEFINITIONS.find(({ format }) => format === command.format);
      return definition?.toggle(editor.chain().focus()).run() ?? false;
    }
    case 'setLink':
      return setLink(editor, command.url);
    case 'insertMedia': {
      // An upright picture starts no taller than the text is wide.
      const blocks = command.sources.map((source) => ({
        type: command.mediaType,
        attrs: { ...source, widthRatio: clampWidthRatio(source.aspectRatio) },
      }));
      // The paragraph takes the caret. Without it the last block would be selected, and typing would replace it.
      return editor.commands.insertContentAt(editor.state.selection.to, [
        ...blocks,
        { type: 'paragraph' },
      ]);
    }
    case 'replaceMedia':
      return editor.commands.command(({ tr }) => {
        const node = tr.doc.nodeAt(command.position);
        tr.setNodeMarkup(command.position, null, { ...node?.attrs, ...command.source });
        return true;
      });
    case 'indent':
      return editor.chain().focus().sinkListItem(getListItemType(editor)).run();
    case 'outdent':
      return editor.chain().focus().liftListItem(getListItemType(editor)).run();
    case 'undo':
      return editor.commands.undo();
    case 'redo':
      return editor.commands.redo();
    case 'focusEnd':
      return editor.commands.focus('end');
    case 'blur':
      editor.view.dom.blur();
      return true;
    case 'flush':
      return true;
  }
}
