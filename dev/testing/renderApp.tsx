import { renderAsync } from '@testing-library/react-native';
import { AccountProviders } from '@/app/AccountProviders';
import { AppProviders } from '@/app/AppProviders';
import { AppNavigation } from '@/app/navigation/AppNavigation';
import type { TestDevice } from './createTestDevice';

/** Renders the app's whole navigation. It loads every screen, so prefer `renderScreen`. */
export async function renderApp({ platform, sessionManager }: TestDevice) {
  await sessionManager.restoreAccounts();
  await renderAsync(
    <AppProviders platform={platform} sessionManager={sessionManager}>
      <AccountProviders>
        <AppNavigation />
      </AccountProviders>
    </AppProviders>,
  );
}
