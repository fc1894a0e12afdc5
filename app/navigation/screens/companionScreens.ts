import { CompanionScreen } from '@/features/companion/screens/CompanionScreen';
import { CompanionSettingsScreen } from '@/features/companion/screens/CompanionSettingsScreen';
import { RetrospectiveScreen } from '@/features/retrospectives/screens/RetrospectiveScreen';
import { RetrospectivesScreen } from '@/features/retrospectives/screens/RetrospectivesScreen';

export const companionScreens = {
  Companion: { screen: CompanionScreen, linking: 'companion' },
  CompanionSettings: { screen: CompanionSettingsScreen, linking: 'companion/settings' },
  Retrospectives: { screen: RetrospectivesScreen, linking: 'retrospectives' },
  Retrospective: { screen: RetrospectiveScreen, linking: 'retrospectives/:retrospectiveId' },
};
