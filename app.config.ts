import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Dayleaf',
  slug: 'dayleaf',
  version,
  scheme: 'dayleaf',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.DAYLEAF_API_URL },
};

export default config;
