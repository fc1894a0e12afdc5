import type { CalendarDate } from '@dayleaf/core';
import { create } from 'zustand';
import type { ItemType } from '@/shared/api/generated';

/** What a captured item gets unless its text says otherwise. */
export interface CaptureDefaults {
  type?: ItemType;
  dueDate?: CalendarDate;
}

export const useQuickCaptureStore = create<{ isOpen: boolean; defaults: CaptureDefaults }>(() => ({
  isOpen: false,
  defaults: {},
}));

export function openQuickCapture(defaults: CaptureDefaults = {}): void {
  useQuickCaptureStore.setState({ isOpen: true, defaults });
}

export function closeQuickCapture(): void {
  useQuickCaptureStore.setState({ isOpen: false });
}
