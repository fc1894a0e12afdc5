import { createId, getDueDate, parseItemPhrase, type ParsedItemPhrase } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraftWriter } from '@/features/items/hooks/useDraftWriter';
import { itemSchema } from '@/features/items/utils/itemSchema';
import { savePreference } from '@/repositories/preferences';
import { createNewItemEdits, saveEditsAsDraft } from '@/services/commands/itemEdits';
import { createItem } from '@/services/commands/items';
import { useCommand, type RunCommand } from '@/services/hooks/useCommand';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { useToday } from '@/shared/hooks/useToday';
import { getDeviceLocale } from '@/shared/utils/deviceLocale';
import { formatShortDate } from '@/shared/utils/formatDate';
import { playLightHaptic } from '@/shared/utils/haptics';
import { closeQuickCapture, type CaptureDefaults } from '../quickCaptureStore';
import { resolveCapture, type CaptureDraft, type ResolvedCapture } from '../utils/resolveCapture';

export const CAPTURE_DRAFT_KEY = 'captureDraft';

export interface Capture extends ResolvedCapture {
  text: string;
  phrase: ParsedItemPhrase;
  /** Why the item cannot be added. An empty title counts only after an attempt to add it. */
  error: string | undefined;
  isSubmitting: boolean;
  updateDraft(fields: Partial<CaptureDraft>): void;
  addItem(): Promise<void>;
  openInEditor(): Promise<void>;
}

export function useCapture(initialDraft: CaptureDraft, defaults: CaptureDefaults): Capture {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const draftWriter = useDraftWriter();
  const { today, timeZone } = useToday();
  const [draft, setDraft] = useState(initialDraft);
  const [referenceTime, setReferenceTime] = useState(() => new Date());
  const [hasAttempted, setHasAttempted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const phrase = parseItemPhrase(draft.text, {
    referenceTime,
    timeZone,
    locale: getDeviceLocale(),
  });
  const { values, needsDate } = resolveCapture(draft, phrase, { defaults, today, timeZone });
  const validation = itemSchema.safeParse(values);

  function updateDraft(fields: Partial<CaptureDraft>): void {
    const newDraft = { ...draft, ...fields };
    setDraft(newDraft);
    if (fields.text !== undefined) setReferenceTime(new Date());
    draftWriter.scheduleWrite((database) =>
      savePreference(database, CAPTURE_DRAFT_KEY, newDraft.text.trim() ? newDraft : null, 'draft'),
    );
  }

  /** The draft is removed in the transaction that stores its text elsewhere. */
  const submitDraft: RunCommand = async (command, options) => {
    if (isSubmitting) return false;
    setIsSubmitting(true);
    draftWriter.flushWrite();
    const isSaved = await runCommand(async (database) => {
      await command(database);
      await savePreference(database, CAPTURE_DRAFT_KEY, null, 'draft');
    }, options);
    if (isSaved) {
      Keyboard.dismiss();
      closeQuickCapture();
    } else {
      setIsSubmitting(false);
    }
    return isSaved;
  };

  async function addItem(): Promise<void> {
    setHasAttempted(true);
    if (!validation.success) return;
    const dueDate = getDueDate(values, timeZone);
    const dateSuffix =
      dueDate && dueDate !== today ? ` for ${formatShortDate(dueDate, today)}` : '';
    const undoMessage = `${ITEM_TYPE_APPEARANCE[values.type].label} added${dateSuffix}`;
    if (await submitDraft((database) => createItem(database, validation.data), { undoMessage }))
      playLightHaptic();
  }

  async function openInEditor(): Promise<void> {
    const edits = createNewItemEdits(createId(), values);
    if (await submitDraft((database) => saveEditsAsDraft(database, edits)))
      navigation.navigate('ItemEditor', { itemId: edits.itemId, type: values.type });
  }

  const error =
    hasAttempted || values.title !== '' ? validation.error?.issues[0]?.message : undefined;
  return {
    text: draft.text,
    phrase,
    values,
    needsDate,
    error,
    isSubmitting,
    updateDraft,
    addItem,
    openInEditor,
  };
}
