import { createDocument, createParagraph } from '@dayleaf/core';
import { createRichBodyController } from '../utils/richBodyController';

function createFixture() {
  const controller = createRichBodyController(null);
  const onChange = jest.fn();
  const unsubscribe = controller.subscribeToChanges(onChange);
  const runCommand = jest.fn();
  controller.attachEditor({ runCommand });
  controller.handleEvent({ type: 'ready' });
  const typeText = (text: string) =>
    controller.handleEvent({
      type: 'change',
      patch: { path: [], prefixLength: 0, suffixLength: 0, nodes: [createParagraph(text)] },
    });
  return { controller, runCommand, onChange, unsubscribe, typeText };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a burst of typing once', () => {
  const { onChange, typeText } = createFixture();

  typeText('H');
  typeText('Hi');
  jest.runAllTimers();

  expect(onChange.mock.calls).toEqual([[createDocument('Hi')]]);
});

it('reports during typing that never pauses', () => {
  const { onChange, typeText } = createFixture();

  for (let keystroke = 0; keystroke < 30; keystroke++) {
    typeText(String(keystroke));
    jest.advanceTimersByTime(100);
  }

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('reports the last change on unsubscribing', () => {
  const { onChange, unsubscribe, typeText } = createFixture();
  typeText('Last words');

  unsubscribe();

  expect(onChange).toHaveBeenCalledWith(createDocument('Last words'));
});

it('includes a keystroke that arrives during a flush', async () => {
  const { controller, typeText } = createFixture();

  const flushedDocument = controller.flushDocument();
  typeText('In transit');
  controller.handleEvent({ type: 'flushed' });

  expect(await flushedDocument).toEqual(createDocument('In transit'));
});

it('finishes a flush that the editor never answers', async () => {
  const { controller, typeText } = createFixture();
  typeText('Kept');

  const flushedDocument = controller.flushDocument();
  jest.runAllTimers();

  expect(await flushedDocument).toEqual(createDocument('Kept'));
});

it('returns null for a document of only spaces', () => {
  const { controller, typeText } = createFixture();

  typeText('  ');

  expect(controller.getDocument()).toBeNull();
});

describe('after the system ends the WebView process', () => {
  it('starts a new editor', () => {
    const { controller } = createFixture();
    const { editorKey } = controller.store.getState();

    controller.handleEvent({ type: 'terminated' });

    expect(controller.store.getState().editorKey).not.toBe(editorKey);
  });

  it('keeps the typed text', async () => {
    const { controller, typeText } = createFixture();
    typeText('Kept');

    controller.handleEvent({ type: 'terminated' });

    expect(await controller.flushDocument()).toEqual(createDocument('Kept'));
  });

  it('keeps a drawing open', () => {
    const { controller } = createFixture();
    controller.openDialog({ type: 'newDrawing' });

    controller.handleEvent({ type: 'terminated' });

    expect(controller.store.getState().dialog).toEqual({ type: 'newDrawing' });
  });

  it('holds a new photo until the new editor is ready', () => {
    const { controller, runCommand } = createFixture();
    const command = { type: 'insertMedia', mediaType: 'photo', sources: [] };
    controller.handleEvent({ type: 'terminated' });

    controller.runCommand(command);
    expect(runCommand).not.toHaveBeenCalled();
    controller.handleEvent({ type: 'ready' });

    expect(runCommand.mock.calls).toEqual([[command]]);
  });
});
