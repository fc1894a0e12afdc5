import { TaskItem } from '@tiptap/extension-list';
import type { Node as EditorNode } from '@tiptap/pm/model';

/** Tiptap's own view focuses the editor when a box is ticked, which would raise the keyboard. */
export const ChecklistItem = TaskItem.extend({
  addNodeView:
    () =>
    ({ node, editor, getPos }) => {
      const listItem = document.createElement('li');
      const label = listItem.appendChild(document.createElement('label'));
      const checkbox = label.appendChild(document.createElement('input'));
      const content = listItem.appendChild(document.createElement('div'));
      label.contentEditable = 'false';
      checkbox.type = 'checkbox';

      function showNode(currentNode: EditorNode): boolean {
        if (currentNode.type !== node.type) return false;
        checkbox.checked = currentNode.attrs.checked === true;
        checkbox.setAttribute('aria-label', currentNode.firstChild?.textContent || 'Empty entry');
        listItem.dataset.checked = String(checkbox.checked);
        return true;
      }

      label.addEventListener('mousedown', (event) => event.preventDefault());
      checkbox.addEventListener('change', () => {
        const position = getPos();
        if (position !== undefined)
          editor.view.dispatch(
            editor.state.tr.setNodeAttribute(position, 'checked', checkbox.checked),
          );
      });
      showNode(node);

      return {
        dom: listItem,
        contentDOM: content,
        update: showNode,
        stopEvent: (event) => event.composedPath().includes(label),
      };
    },
}).configure({ nested: true });
