/* Every block is a whole number of rows high, which keeps text on the ruling. */

body {
  margin: 0;
}

.rich-editor {
  flex: none;
  width: 100%;
  /* Android lets a finger scroll the WebView sideways if anything overflows it. */
  overflow-x: clip;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

.rich-editor .tiptap {
  box-sizing: border-box;
  min-height: var(--min-height);
  /* The spare row holds a new line until the app has made the WebView taller. */
  padding: 0 var(--padding-right) var(--row-height) var(--padding-left);
  outline: none;
  background: var(--ruling) 0 0 / var(--row-height) var(--row-height);
  color: var(--text-color);
  caret-color: var(--accent-color);
  font-family: var(--font), sans-serif;
  font-size: var(--font-size);
  line-height: var(--line-height);
  overflow-wrap: anywhere;
}

.rich-editor :is(p, h1, h2, h3, h4, h5, h6, ul, ol, blockquote, pre, hr) {
  margin: 0;
  font-size: inherit;
}

.rich-editor :is(strong, h1, h2, h3, h4, h5, h6) {
  font-family: var(--bold-font), sans-serif;
  font-weight: var(--bold-weight);
}

/* An inline run in another font would otherwise make its line taller. */
.rich-editor :is(strong, code) {
  line-height: 1;
}

.rich-editor h1 {
  font-size: calc(var(--font-size) * var(--primary-heading-scale));
}

.rich-editor h2 {
  font-size: calc(var(--font-size) * var(--secondary-heading-scale));
}

.rich-editor a {
  color: var(--accent-color);
  text-decoration-thickness: 1px;
  text-underline-offset: 2px;
}

.rich-editor code {
  font-size: 85%;
}

.rich-editor blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--accent-color);
  color: var(--muted-color);
}

.rich-editor hr {
  height: var(--row-height);
  border: 0;
  background: linear-gradient(var(--muted-color) 0 0) center / 100% 1px no-repeat;
}

.rich-editor :is(ul, ol) {
  padding-left: max(30px, 1.5em);
}

.rich-editor ol {
  padding-left: max(30px, 3.2ch);
}

.rich-editor p.is-editor-empty:first-child::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  color: var(--muted-color);
  pointer-events: none;
}

.rich-editor ul[data-type='taskList'] {
  padding: 0;
  list-style: none;
}

.rich-editor li[data-checked] {
  display: flex;
}

.rich-editor li[data-checked] > div {
  flex: 1;
  min-width: 0;
}

.rich-editor li[data-checked] > div > p {
  padding: var(--checklist-padding-top) 0 var(--checklist-padding-bottom);
}

.rich-editor li[data-checked='true'] > div > p {
  color: var(--muted-color);
}

.rich-editor li[data-checked] > label {
  display: grid;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  margin: 0 -2px 0 -12px;
  /* Centres the box on the first line of the entry. */
  margin-top: calc(var(--checklist-padding-top) + (var(--row-height) - var(--touch-target)) / 2);
  -webkit-user-select: none;
  user-select: none;
}

.rich-editor input {
  display: grid;
  place-content: center;
  width: 20px;
  height: 20px;
  margin: 0;
  border: 1.5px solid var(--muted-color);
  border-radius: 6px;
  background: none;
  appearance: none;
}

.rich-editor input:checked {
  border-color: var(--accent-color);
  background: var(--accent-color);
}

.rich-editor input:checked::after {
  content: '';
  width: 4px;
  height: 9px;
  border: solid var(--on-accent-color);
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}
