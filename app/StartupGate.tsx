import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { restoreAppearance } from '@/services/appearance';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { useSessionManager } from '@/services/session/SessionContext';

const FONTS = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  Caveat_500Medium,
  ...Feather.font,
};

/** Keeps the splash screen up until fonts, appearance and accounts are loaded. A failure goes to the error boundary. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const platform = usePlatform();
  const sessionManager = useSessionManager();
  const [result, setResult] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    void Promise.all([
      loadAsync(FONTS),
      restoreAppearance(platform),
      sessionManager.restoreAccounts(),
    ])
      .then(
        () => setResult({}),
        (error: unknown) => setResult({ error }),
      )
      .then(hideAsync);
  }, [platform, sessionManager]);

  if (result?.error) throw result.error;
  return result && children;
}
