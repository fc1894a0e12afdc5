import type { WallClockTime } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';

interface TimeRowProps {
  time: WallClockTime | null;
  /** The row's title while `time` is null, such as "All day". */
  emptyLabel: string;
  isRequired?: boolean;
  getDefaultTime(): WallClockTime;
  onChange(time: WallClockTime | null): void;
}

export function TimeRow({
  time,
  emptyLabel,
  isRequired,
  getDefaultTime,
  onChange,
}: TimeRowProps): ReactElement {
  const { TimePicker } = usePlatform();
  if (time === null) {
    return (
      <ListRow
        icon="clock"
        title={emptyLabel}
        value="Add a time"
        valueColor="accent"
        hasDivider={false}
        onPress={() => onChange(getDefaultTime())}
      />
    );
  }
  return (
    <ListRow
      icon="clock"
      title="Time"
      hasDivider={false}
      trailing={
        <>
          <TimePicker label="Time" value={time} onChange={onChange} />
          {!isRequired && (
            <IconButton
              icon="x"
              label={emptyLabel}
              variant="plain"
              iconColor="textSecondary"
              onPress={() => onChange(null)}
            />
          )}
        </>
      }
    />
  );
}
