import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactElement, type ReactNode } from 'react';
import { AccountsScreen } from '@/features/accounts/screens/AccountsScreen';
import { DisplayNameScreen } from '@/features/accounts/screens/DisplayNameScreen';
import { SignInScreen } from '@/features/accounts/screens/SignInScreen';
import { QuickCaptureSheet } from '@/features/capture/components/QuickCaptureSheet';
import { PublicBoardScreen } from '@/features/sharing/screens/PublicBoardScreen';
import { TransferInboxScreen } from '@/features/sharing/screens/TransferInboxScreen';
import { useCompanionService } from '@/services/companion/useCompanionService';
import { AccountContext, useSessionState } from '@/services/session/SessionContext';
import { useTrashPurge } from '@/services/trash/useTrashPurge';
import { ExternalLaunchHandler } from './ExternalLaunchHandler';
import { MainTabs } from './MainTabs';
import { companionScreens } from './screens/companionScreens';
import { itemScreens } from './screens/itemScreens';
import { pageScreens } from './screens/pageScreens';
import { planScreens } from './screens/planScreens';
import { projectScreens } from './screens/projectScreens';
import { settingsScreens } from './screens/settingsScreens';

function useIsSignedIn(): boolean {
  return Boolean(use(AccountContext)?.displayName);
}

function useNeedsDisplayName(): boolean {
  return use(AccountContext)?.displayName === '';
}

function useHasSavedAccounts(): boolean {
  return useSessionState().savedAccounts.length > 0;
}

function RootLayout({ children }: { children: ReactNode }): ReactElement {
  const isSignedIn = useIsSignedIn();
  useTrashPurge();
  useCompanionService();
  return (
    <BottomSheetModalProvider>
      {children}
      {isSignedIn && <QuickCaptureSheet />}
      <ExternalLaunchHandler />
    </BottomSheetModalProvider>
  );
}

// The app opens on the first screen whose condition holds.
export const RootStack = createNativeStackNavigator({
  // From iOS 26 on, a swipe anywhere goes back, which would take over board pans and photo resizing.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: MainTabs,
        ...itemScreens,
        ...planScreens,
        ...projectScreens,
        ...pageScreens,
        ...companionScreens,
        ...settingsScreens,
        TransferInbox: { screen: TransferInboxScreen, linking: 'transfers' },
      },
    },
    AnyUser: {
      screens: {
        DisplayName: { screen: DisplayNameScreen, if: useNeedsDisplayName },
        Accounts: { screen: AccountsScreen, if: useHasSavedAccounts },
        SignIn: SignInScreen,
        PublicBoard: { screen: PublicBoardScreen, linking: 'p/:slug' },
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
