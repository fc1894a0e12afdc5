import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
};
