import { BackupScreen } from '@/features/data/screens/BackupScreen';
import { DeleteAccountScreen } from '@/features/data/screens/DeleteAccountScreen';
import { ImportScreen } from '@/features/data/screens/ImportScreen';
import { RestoreScreen } from '@/features/data/screens/RestoreScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Import: { screen: ImportScreen, linking: 'settings/import' },
  Backup: { screen: BackupScreen, linking: 'settings/backup' },
  Restore: { screen: RestoreScreen, linking: 'settings/restore' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
};
