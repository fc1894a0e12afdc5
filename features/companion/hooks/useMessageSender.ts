import { MAX_COMPANION_INPUT_LENGTH } from '@dayleaf/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Database } from '@/repositories/database';
import { queueRequest } from '@/services/commands/companionRequests';
import { useCommand } from '@/services/hooks/useCommand';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { useAccountSession } from '@/services/session/SessionContext';
import { useDeviceSettings } from './useDeviceSettings';
import { EMPTY_DRAFT, useMessageDraft } from './useMessageDraft';

/** Runs in the transaction that stores the request. */
export type QueuedHandler = (database: Database, requestId: string) => Promise<void>;

interface MessageSender {
  /** Sending was refused for want of a connection, and there is still none. */
  isBlockedOffline: boolean;
  /** Sends the draft. One that cannot be sent stays in the input. */
  sendDraft(): Promise<void>;
}

export function useMessageSender(onQueued?: QueuedHandler): MessageSender {
  const { syncLoop } = useAccountSession();
  const { getDraft, updateDraft, flushDraft } = useMessageDraft();
  const getDeviceSettings = useDeviceSettings();
  const runCommand = useCommand();
  const isOffline = useIsOffline();
  const [isBlockedOffline, setIsBlockedOffline] = useState(false);
  if (isBlockedOffline && !isOffline) setIsBlockedOffline(false);

  async function sendDraft(): Promise<void> {
    const draft = getDraft();
    const input = draft.text.trim();
    const attachments = draft.attachments.map(({ attachmentId }) => attachmentId);
    if (input === '' && attachments.length === 0) return;
    if (input.length > MAX_COMPANION_INPUT_LENGTH) return;
    if (isOffline) {
      setIsBlockedOffline(true);
      syncLoop.requestRun();
      return;
    }

    // Clearing first leaves a second tap nothing to send.
    updateDraft(EMPTY_DRAFT);
    Keyboard.dismiss();
    const isQueued = await runCommand(async (database) => {
      const requestId = await queueRequest(database, { input, attachments }, getDeviceSettings());
      await onQueued?.(database, requestId);
    });
    if (!isQueued) updateDraft(draft);
    flushDraft();
  }

  return { isBlockedOffline, sendDraft };
}
