.rich-editor .media-container {
  container-type: inline-size;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

.rich-editor .media {
  --frame-height: calc(100cqw * var(--width-ratio) / var(--aspect-ratio));
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  /* Rounded up to whole rows, so that the text below stays on the ruling. */
  height: round(up, var(--frame-height) + 16px, var(--row-height));
}

.rich-editor .media button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: var(--control-font);
}

.rich-editor .media-frame {
  position: relative;
  width: calc(100% * var(--width-ratio));
  margin: 8px 0;
  aspect-ratio: var(--aspect-ratio);
}

.rich-editor .media .media-content {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: hidden;
  border-radius: 12px;
}

.rich-editor.has-photo-frames .media-photo .media-content {
  border: 7px solid var(--frame-color);
  border-radius: 2px;
  box-shadow: var(--frame-shadow);
}

.rich-editor .media-content[aria-expanded='true'],
.rich-editor .ProseMirror-focused .ProseMirror-selectednode .media-content {
  outline: 2px solid var(--accent-color);
  outline-offset: 1px;
}

.rich-editor .media-content > * {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
}

.rich-editor .media-photo img {
  object-fit: cover;
}

.rich-editor .media-content > span {
  background: var(--placeholder-background);
  color: var(--muted-color);
}

.rich-editor .media-handle {
  position: absolute;
  top: calc(50% - 32px);
  right: -16px;
  width: 48px;
  height: 64px;
  touch-action: none;
}

.rich-editor .media-handle::after {
  content: '';
  position: absolute;
  inset: 10px 8px 10px 28px;
  border: 2px solid var(--frame-color);
  border-radius: 8px;
  background: var(--accent-color);
  box-shadow: var(--frame-shadow);
}

.rich-editor .media-actions {
  position: absolute;
  z-index: 1;
  bottom: -6px;
  display: flex;
  padding: 0 6px;
  border-radius: 22px;
  background: var(--control-background);
  box-shadow: var(--frame-shadow);
  color: var(--control-color);
}

.rich-editor .media .media-actions button {
  height: var(--touch-target);
  padding: 0 12px;
}

.rich-editor .media-actions button:disabled {
  opacity: 0.45;
}
