import type { ReactElement } from 'react';
import { saveAppearance, useAppearanceStore, type Appearance } from '@/services/appearance';
import { usePreference } from '@/services/hooks/usePreference';
import { WEEK_START_KEY } from '@/services/hooks/useWeekStart';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import type { Option } from '@/shared/components/OptionSheet';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { getDeviceWeekStart } from '@/shared/utils/deviceLocale';
import { formatWeekday } from '@/shared/utils/formatDate';
import { showErrorToast } from '@/shared/utils/toast';
import { OptionRow } from './OptionRow';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Automatic', description: 'Follows your phone', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

/** Saturday, Sunday and Monday. */
const WEEK_START_DAYS = [6, 0, 1];

export function GeneralSettings(): ReactElement {
  const platform = usePlatform();
  const appearance = useAppearanceStore((state) => state.appearance);
  const weekStart = usePreference<number | null>(WEEK_START_KEY, null);
  const weekStartOptions: Option<number | null>[] = [
    {
      value: null,
      label: 'Automatic',
      description: `${formatWeekday(getDeviceWeekStart(), 'weekday')}, as in your region`,
    },
    ...WEEK_START_DAYS.map((weekday) => ({
      value: weekday,
      label: formatWeekday(weekday, 'weekday'),
    })),
  ];

  return (
    <>
      <SectionLabel label="General" />
      <OptionRow
        icon="sun"
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={appearance}
        onSelect={(value) =>
          saveAppearance(platform, value).catch(() =>
            showErrorToast("Couldn't save that setting. Try again."),
          )
        }
      />
      <OptionRow
        icon="calendar"
        title="Week starts on"
        options={weekStartOptions}
        selectedValue={weekStart.value}
        onSelect={weekStart.setValue}
      />
    </>
  );
}
