export type RichEditorProps = object;
