import { createDocument, getPlainText, type DocumentNode } from '@dayleaf/core';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { EditorCommand, RichEditorProps } from '@/services/platform/richEditor';

function isMediaBlock({ type }: DocumentNode): boolean {
  return type === 'photo' || type === 'drawing';
}

/** A plain text input for Jest, which cannot run a WebView. Photos and drawings stay after the text. */
export function StandInRichEditor({
  ref,
  label,
  placeholder,
  loadDocument,
  onEvent,
}: RichEditorProps): ReactElement | null {
  const [blocks, setBlocks] = useState<DocumentNode[]>();
  const requestDocument = useEffectEvent(loadDocument);

  useEffect(() => {
    void requestDocument().then((document) => setBlocks(document?.content ?? []));
  }, []);

  const isLoaded = blocks !== undefined;
  const emitEvent = useEffectEvent(onEvent);
  useEffect(() => {
    if (isLoaded) emitEvent({ type: 'ready' });
  }, [isLoaded]);

  function replaceBlocks(nodes: DocumentNode[]): void {
    setBlocks(nodes);
    onEvent({ type: 'change', patch: { path: [], prefixLength: 0, suffixLength: 0, nodes } });
  }

  function runCommand(command: EditorCommand): void {
    if (command.type === 'flush') onEvent({ type: 'flushed' });
    if (command.type === 'blur') onEvent({ type: 'focusChange', isFocused: false });
    if (command.type === 'insertMedia')
      replaceBlocks([
        ...(blocks ?? []),
        ...command.sources.map((attrs) => ({ type: command.mediaType, attrs })),
      ]);
  }
  useImperativeHandle(ref, () => ({ runCommand }));

  if (!blocks) return null;
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={placeholder}
      value={getPlainText({ type: 'doc', content: blocks.filter((block) => !isMediaBlock(block)) })}
      onChangeText={(text) =>
        replaceBlocks([...(createDocument(text).content ?? []), ...blocks.filter(isMediaBlock)])
      }
      onFocus={() => onEvent({ type: 'focusChange', isFocused: true })}
      onBlur={() => onEvent({ type: 'focusChange', isFocused: false })}
    />
  );
}
