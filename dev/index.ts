// The browser preview: the real app, with stand-ins for what only a phone has.
import './standIns/canvasTapFocus';
import './standIns/longPressDrag';
import './standIns/reactNativeApis';
import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { TiptapEditor } from '@/features/editor/components/TiptapEditor';
import { expoSqliteDriver } from '@/services/platform/native/sqlite';
import { browserFiles } from './standIns/browserFiles';
import { browserSecureStorage } from './standIns/browserSecureStorage';
import { createCommonStandIns } from './standIns/createCommonStandIns';

registerRootComponent(
  createApp({
    ...createCommonStandIns(),
    // The end-to-end tests store the address of their own server.
    apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:4000`,
    sqlite: expoSqliteDriver,
    secureStorage: browserSecureStorage,
    files: browserFiles,
    RichEditor: TiptapEditor,
  }),
);
