// On a phone the editor runs in a WebView, so everything here crosses as JSON, asynchronously and in order.
import type { DocumentNode } from '@dayleaf/core';
import type { Ref } from 'react';
import type { RichTextStyle } from '@/shared/constants/richTextStyles';

export type TextFormat =
  'bold' | 'italic' | 'heading' | 'subheading' | 'bulletList' | 'orderedList' | 'taskList';

export type MediaType = 'photo' | 'drawing';

export type MediaSource = { attachmentId: string; aspectRatio: number };

export type EditorCommand =
  | { type: 'toggleFormat'; format: TextFormat }
  | { type: 'setLink'; url: string | null }
  | { type: 'insertMedia'; mediaType: MediaType; sources: MediaSource[] }
  | { type: 'replaceMedia'; position: number; source: MediaSource }
  | { type: 'focusEnd' | 'blur' | 'undo' | 'redo' | 'indent' | 'outdent' | 'flush' };

/** Replaces the children of the node at `path`, except for its first `prefixLength` and last `suffixLength`. */
export interface DocumentPatch {
  path: number[];
  prefixLength: number;
  suffixLength: number;
  nodes: DocumentNode[];
}

export interface SelectionState {
  activeFormats: TextFormat[];
  linkUrl: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

/** In points from the top of the editor. */
export interface CaretBounds {
  top: number;
  bottom: number;
}

export type EditorEvent =
  /** The editor shows its document, and runs commands from now on. */
  | { type: 'ready' }
  /** The system ended the WebView's process, as it may while the camera is open. */
  | { type: 'terminated' }
  | { type: 'heightChange'; height: number }
  | { type: 'change'; patch: DocumentPatch }
  | { type: 'selectionChange'; selection: SelectionState }
  | { type: 'focusChange'; isFocused: boolean }
  | { type: 'caretMove'; caret: CaretBounds }
  | { type: 'mediaOpen'; mediaType: MediaType; attachmentId: string; position: number }
  | { type: 'limitExceeded'; limit: 'size' | 'depth' }
  /** Answers the `flush` command, after every earlier `change`. */
  | { type: 'flushed' };

export interface RichEditorHandle {
  runCommand(command: EditorCommand): void;
}

/** An editor that fills its parent, and reports the height that its document needs. */
export interface RichEditorProps {
  ref: Ref<RichEditorHandle>;
  label: string;
  placeholder: string;
  minHeight: number;
  textStyle: RichTextStyle;
  /** Called once. As a prop, the document would cross to the WebView again on every render. */
  loadDocument(): Promise<DocumentNode | null>;
  /** Resolves to a data URI, or to null while the attachment is unavailable. */
  loadMediaUri(attachmentId: string): Promise<string | null>;
  onEvent(event: EditorEvent): void;
}
