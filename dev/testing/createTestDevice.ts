import axios from 'axios';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import { createSessionManager, type SessionManager } from '@/services/session/sessionManager';
import { createFakeApi } from '../fakeApi';
import { createFakeSession } from '../fakeRoutes/auth';
import { createCommonStandIns } from '../standIns/createCommonStandIns';
import { createMemoryFiles, createMemorySecureStorage } from '../standIns/memoryStorage';
import { createNodeSqliteDriver } from '../standIns/nodeSqlite';
import { StandInRichEditor } from '../standIns/RichEditor';

const sessionManagers: SessionManager[] = [];

afterEach(() => {
  for (const { store } of sessionManagers.splice(0)) store.getState().activeSession?.stopSession();
});

/** A signed-out device with real SQLite, whose requests go to a new fake API. */
export function createTestDevice(adapterOverrides: Partial<PlatformAdapters> = {}) {
  const fakeApi = createFakeApi();
  axios.defaults.adapter = fakeApi.adapter;
  const files = createMemoryFiles();
  const platform: PlatformAdapters = {
    ...createCommonStandIns(),
    apiUrl: 'http://localhost',
    sqlite: createNodeSqliteDriver(),
    secureStorage: createMemorySecureStorage(),
    files,
    RichEditor: StandInRichEditor,
    ...adapterOverrides,
  };
  const sessionManager = createSessionManager(platform);
  sessionManagers.push(sessionManager);

  /** Makes the account active and returns its session. */
  async function signIn(email = 'mina@example.com', displayName = 'Mina') {
    await sessionManager.restoreAccounts();
    await sessionManager.addAccount(createFakeSession(fakeApi.state, email, displayName));
    return sessionManager.store.getState().activeSession!;
  }

  return { fakeApi, files, platform, sessionManager, signIn };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
