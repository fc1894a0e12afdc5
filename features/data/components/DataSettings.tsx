import type { CalendarDate } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePreference } from '@/services/hooks/usePreference';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { LAST_BACKUP_DATE_KEY } from '../hooks/useBackup';

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const { today } = useToday();
  const { value: lastBackupDate } = usePreference<CalendarDate | null>(LAST_BACKUP_DATE_KEY, null);

  return (
    <>
      <SectionLabel label="Data" />
      <ListRow
        icon="download"
        title="Import"
        subtitle="From Todoist, TickTick, Trello or a calendar"
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="archive"
        title="Back up"
        subtitle={
          lastBackupDate
            ? `Last backup: ${formatRelativeDate(lastBackupDate, today)}`
            : 'Export a copy of your whole notebook'
        }
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="rotate-ccw"
        title="Restore"
        subtitle="Bring back a Dayleaf backup"
        hasChevron
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="trash-2"
        color="danger"
        title="Delete account"
        subtitle="Erase this account and everything in it"
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
