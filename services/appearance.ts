import { create } from 'zustand';
import type { PlatformAdapters } from './platform/PlatformAdapters';

// The setting belongs to the device, so it also applies before any account's database is open.
const APPEARANCE_KEY = 'appearance';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearanceStore = create<{ appearance: Appearance }>(() => ({
  appearance: 'system',
}));

function applyAppearance(platform: PlatformAdapters, appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
  platform.setSystemColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

export async function restoreAppearance(platform: PlatformAdapters): Promise<void> {
  const storedValue = await platform.secureStorage.getItem(APPEARANCE_KEY);
  if (storedValue === 'light' || storedValue === 'dark') applyAppearance(platform, storedValue);
}

export function saveAppearance(platform: PlatformAdapters, appearance: Appearance): Promise<void> {
  applyAppearance(platform, appearance);
  return platform.secureStorage.setItem(APPEARANCE_KEY, appearance);
}
