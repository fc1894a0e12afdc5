import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Everything that prebuild and autolinking read, apart from node_modules. */
const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets/app', 'modules'];

/** Runs an installed package's executable in `projectDirectory` and returns its output. */
export function runExecutable(
  projectDirectory: string,
  [name = '', ...commandArguments]: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(resolve('node_modules/.bin', name), commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/** Generates the iOS and Android projects in `projectDirectory`. It needs no network and neither SDK. */
export function prebuildProject(
  projectDirectory: string,
  environment: Record<string, string>,
): void {
  for (const path of INPUT_PATHS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  const templatePath = resolve('node_modules/expo/template.tgz');
  runExecutable(
    projectDirectory,
    ['expo', 'prebuild', '--no-install', '--template', templatePath],
    environment,
  );
}
