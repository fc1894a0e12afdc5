import type { ReactElement } from 'react';
import { OptionRow } from '@/features/settings/components/OptionRow';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import type { Option } from '@/shared/components/OptionSheet';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { showErrorToast } from '@/shared/utils/toast';
import {
  confirmIdentity,
  saveAppLock,
  useAppLockStore,
  type AppLockOptions,
} from '../appLockStore';

const TIMEOUT_OPTIONS: Option<number>[] = [
  { value: 0, label: 'Immediately' },
  { value: 60_000, label: 'After 1 minute' },
  { value: 5 * 60_000, label: 'After 5 minutes' },
  { value: 15 * 60_000, label: 'After 15 minutes' },
];

export function AppLockSettings(): ReactElement {
  const { secureStorage, biometrics, crashReporter } = usePlatform();
  const { isEnabled, timeoutMs } = useAppLockStore();

  function saveOptions(changes: Partial<AppLockOptions>): void {
    saveAppLock(secureStorage, { isEnabled, timeoutMs, ...changes }).catch((error: unknown) => {
      showErrorToast("Couldn't save that setting. Try again.");
      crashReporter.reportError(error);
    });
  }

  async function toggleLock(shouldEnable: boolean): Promise<void> {
    const result = await confirmIdentity(
      biometrics,
      shouldEnable ? 'Turn on app lock' : 'Turn off app lock',
    );
    if (result === 'cancelled') return;
    if (result === 'failed') showErrorToast("Couldn't confirm it's you. Try again.");
    else if (result === 'unavailable' && shouldEnable)
      showErrorToast("Set a screen lock in your phone's settings first.");
    else saveOptions({ isEnabled: shouldEnable });
  }

  return (
    <>
      <SectionLabel label="Privacy" />
      <SwitchRow
        icon="lock"
        title="App lock"
        subtitle="Opens with your face, fingerprint or passcode. Hides widgets and the app preview."
        isOn={isEnabled}
        onChange={toggleLock}
      />
      {isEnabled && (
        <OptionRow
          icon="clock"
          title="Lock when I leave"
          options={TIMEOUT_OPTIONS}
          selectedValue={timeoutMs}
          onSelect={(value) => saveOptions({ timeoutMs: value })}
        />
      )}
    </>
  );
}
