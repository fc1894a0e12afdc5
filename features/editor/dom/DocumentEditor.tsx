import type { DocumentNode } from '@dayleaf/core';
import { getSchema } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import { Selection } from '@tiptap/pm/state';
import { EditorContent, useEditor, type UseEditorOptions } from '@tiptap/react';
import { useDOMImperativeHandle, type DOMImperativeFactory } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import type { EditorCommand, RichEditorProps } from '@/services/platform/richEditor';
import { createDocumentLimit } from './documentLimit';
import { runEditorCommand } from './editorCommands';
import { DOCUMENT_EXTENSIONS } from './editorExtensions';
import { repairDocument } from './repairDocument';
import { reportEditorEvents } from './reportEditorEvents';

interface EditorSettings extends Pick<RichEditorProps, 'label' | 'placeholder' | 'onEvent'> {
  initialDocument: DocumentNode | null;
}

function createEditorOptions({
  initialDocument,
  label,
  placeholder,
  onEvent,
}: EditorSettings): UseEditorOptions {
  return {
    content: repairDocument(getSchema(DOCUMENT_EXTENSIONS), initialDocument),
    extensions: [
      ...DOCUMENT_EXTENSIONS,
      Placeholder.configure({ placeholder }),
      createDocumentLimit((limit) => onEvent({ type: 'limitExceeded', limit })),
    ],
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': label, 'aria-multiline': 'true' },
      // The app's scroll view follows the caret; the WebView itself never scrolls.
      handleScrollToSelection: () => true,
    },
  };
}

export function DocumentEditor({
  ref,
  ...settings
}: EditorSettings & { ref: Ref<DOMImperativeFactory> }): ReactElement {
  const { onEvent } = settings;
  // The options never change, because reconfiguring the view would end an input method's composition.
  const [options] = useState(() => createEditorOptions(settings));
  const editor = useEditor(options);
  const emitEvent = useEffectEvent(onEvent);

  function runCommand(command: EditorCommand): void {
    runEditorCommand(editor, command);
    if (command.type === 'blur') onEvent({ type: 'focusChange', isFocused: false });
    if (command.type === 'flush') onEvent({ type: 'flushed' });
  }

  // The bridge types every argument as JSON. TiptapEditor is the only caller.
  useDOMImperativeHandle(
    ref,
    () => ({ runCommand: (command) => runCommand(command as EditorCommand) }),
    [editor],
  );

  // This follows the handle, so that the app can call `runCommand` as soon as it receives `ready`.
  useEffect(() => {
    // Until the user places the caret, a new photo or drawing goes at the end.
    editor.commands.setTextSelection(Selection.atEnd(editor.state.doc).head);
    return reportEditorEvents(editor, (event) => emitEvent(event));
  }, [editor]);

  return <EditorContent editor={editor} />;
}
