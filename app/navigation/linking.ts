import Constants from 'expo-constants';
import { addEventListener, getInitialURL } from 'expo-linking';
import { APP_URL_PREFIX, AppUrls } from '@/shared/constants/appLinks';
import { setLaunchRequest } from './launchRequestStore';

const serverUrl: unknown = Constants.expoConfig?.extra?.apiUrl;

// The navigator asks for the initial URL each time that it mounts, which is on every account switch.
let isInitialUrlConsumed = false;

/** Call when the root unmounts: Android can start a new activity, with a new URL, in the same process. */
export function resetInitialUrl(): void {
  isInitialUrlConsumed = false;
}

/** Takes the quick-add link, which names a sheet and not a screen. Returns whether `url` was that link. */
function interceptQuickAddUrl(url: string | null): boolean {
  if (url !== AppUrls.quickAdd) return false;
  setLaunchRequest({ type: 'quickAdd' });
  return true;
}

async function consumeInitialUrl(): Promise<string | null> {
  if (isInitialUrlConsumed) return null;
  isInitialUrlConsumed = true;
  const url = await getInitialURL();
  return interceptQuickAddUrl(url) ? null : url;
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    if (!interceptQuickAddUrl(url)) listener(url);
  });
  return () => subscription.remove();
}

export const linkingOptions = {
  enabled: true,
  prefixes: typeof serverUrl === 'string' ? [APP_URL_PREFIX, serverUrl] : [APP_URL_PREFIX],
  // Puts the tabs under a screen that a link opens from a cold start, so that Back has a destination.
  config: { initialRouteName: 'Tabs' },
  getInitialURL: consumeInitialUrl,
  subscribe: subscribeToUrls,
};
