import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard, Platform } from 'react-native';
import { useRichBody, type RichBodyEditor } from '@/features/editor/hooks/useRichBody';
import { saveItemDraft, type ItemValues } from '@/repositories/itemDrafts';
import { saveEditsAsDraft, saveItemEdits, type ItemEdits } from '@/services/commands/itemEdits';
import { listChangedFieldNames } from '@/services/commands/itemValues';
import { useCommand } from '@/services/hooks/useCommand';
import { useToday } from '@/shared/hooks/useToday';
import { showErrorToast } from '@/shared/utils/toast';
import type { ItemOperation } from '../utils/itemOperations';
import { itemSchema } from '../utils/itemSchema';
import { getEffectiveTitle, hasUserContent, prepareForSave } from '../utils/valueChanges';
import { useDraftWriter } from './useDraftWriter';

export interface ItemEditor {
  control: Control<ItemValues>;
  bodyEditor: RichBodyEditor;
  values: ItemValues;
  hasChanges: boolean;
  isClosing: boolean;
  changeValues(changes: Partial<ItemValues>): void;
  /** `followUp` runs as a command of its own, so that its Undo leaves the typed text alone. */
  saveAndClose(followUp?: ItemOperation): Promise<boolean>;
  discardAndClose(): Promise<boolean>;
  /** What Back does: saves any changes, and calls `onUnsavedChanges` when it cannot. */
  requestClose(): Promise<boolean>;
}

/** `edits` is read once, so a sync never replaces what is being edited. */
export function useItemEditor(edits: ItemEdits, onUnsavedChanges: () => void): ItemEditor {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const draftWriter = useDraftWriter();
  const { timeZone } = useToday();
  const form = useForm<ItemValues>({
    defaultValues: edits.values,
    resolver: zodResolver(itemSchema),
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: ItemValues) => ({ ...formValues }),
  });
  const hasChanges = listChangedFieldNames(edits.baseValues, values).length > 0;
  const [isClosing, setIsClosing] = useState(false);
  const phaseRef = useRef<'editing' | 'closing' | 'closed'>('editing');

  function changeValues(changes: Partial<ItemValues>): void {
    if (phaseRef.current === 'closed') return;
    form.setValues(changes, { shouldValidate: true });
    const draftEdits = { ...edits, values: form.getValues() };
    draftWriter.scheduleWrite((database) => saveEditsAsDraft(database, draftEdits));
  }

  const bodyEditor = useRichBody({
    initialDocument: edits.values.body,
    onChange: (body) => changeValues({ body }),
  });

  async function saveChanges(undoMessage?: string): Promise<string | null> {
    form.setValue('title', getEffectiveTitle(form.getValues()), { shouldValidate: true });
    const { data, error } = itemSchema.safeParse(prepareForSave(form.getValues()));
    if (error) {
      // The title shows its own error.
      for (const { path, message } of error.issues) {
        if (path[0] === 'title') form.setFocus('title');
        else showErrorToast(message);
      }
      return null;
    }
    let savedId: string | null = null;
    const isSaved = await runCommand(
      async (database) => {
        savedId = await saveItemEdits(database, { ...edits, values: data }, timeZone);
      },
      { undoMessage },
    );
    return isSaved ? savedId : null;
  }

  function discardChanges(): Promise<boolean> {
    return runCommand((database) => saveItemDraft(database, edits.itemId, null));
  }

  async function saveAnyChanges(): Promise<boolean> {
    const currentValues = form.getValues();
    const isWorthSaving = edits.isNew
      ? hasUserContent(currentValues)
      : listChangedFieldNames(edits.baseValues, currentValues).length > 0;
    if (!isWorthSaving) await discardChanges();
    else if ((await saveChanges('Saved')) === null) {
      onUnsavedChanges();
      return false;
    }
    return true;
  }

  /** Collects the last keystrokes, then leaves the screen if `settleChanges` resolves to true. */
  async function closeEditor(
    settleChanges: () => Promise<boolean>,
    leaveScreen = navigation.goBack,
  ): Promise<boolean> {
    if (phaseRef.current !== 'editing') return false;
    phaseRef.current = 'closing';
    setIsClosing(true);
    Keyboard.dismiss();
    bodyEditor.runCommand({ type: 'blur' });
    await bodyEditor.flushDocument();
    draftWriter.flushWrite();

    const canLeave = await settleChanges();
    phaseRef.current = canLeave ? 'closed' : 'editing';
    setIsClosing(canLeave);
    if (canLeave) {
      draftWriter.cancelWrite();
      leaveScreen();
    }
    return canLeave;
  }

  // iOS cancels its back swipe while removal is prevented, so an untouched editor doesn't prevent it.
  usePreventRemove(Platform.OS !== 'ios' || hasChanges || bodyEditor.isFocused, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (phaseRef.current === 'closed') leaveScreen();
    else void closeEditor(saveAnyChanges, leaveScreen);
  });

  return {
    control: form.control,
    bodyEditor,
    values,
    hasChanges,
    isClosing,
    changeValues,
    saveAndClose: (followUp) =>
      closeEditor(async () => {
        const savedId = await saveChanges();
        if (savedId === null || !followUp) return savedId !== null;
        return runCommand((database) => followUp.command(database, savedId), followUp);
      }),
    discardAndClose: () =>
      closeEditor(async () => {
        // Storage that cannot be written must not trap the user in the editor.
        await discardChanges();
        return true;
      }),
    requestClose: () => closeEditor(saveAnyChanges),
  };
}
