import { fork } from 'node:child_process';
import { dirname, extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { CompanionAttachment } from '../engines/engine';
import type { ExtractionRequest, ExtractionResult } from './extraction';

const MAX_HEAP_MEGABYTES = 512;
// The rest of the timeout is left for the scanned page that is under way.
const SCAN_DEADLINE_RATIO = 0.7;

// The entry point is a sibling of this module both in the source tree and in the build.
const EXTENSION = extname(import.meta.url);
const ENTRY_PATH = fileURLToPath(new URL(`extraction-process${EXTENSION}`, import.meta.url));
const NODE_ARGUMENTS = [
  `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
  '--disallow-code-generation-from-strings',
  ...(EXTENSION === '.ts' ? ['--import=tsx'] : []),
];

/**
 * Reads the text of a PDF or photo in a child process, so that a hostile file can neither block
 * nor crash the server. The process inherits no environment variables.
 */
export async function extractText(
  { contentType, bytes }: CompanionAttachment,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<ExtractionResult> {
  if (contentType !== 'application/pdf' && !contentType.startsWith('image/'))
    return { failure: 'unsupported' };

  const child = fork(ENTRY_PATH, {
    cwd: dirname(ENTRY_PATH),
    env: {},
    execArgv: NODE_ARGUMENTS,
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    signal,
  });
  const request: ExtractionRequest = {
    contentType,
    bytes,
    deadlineMs: Date.now() + timeoutMs * SCAN_DEADLINE_RATIO,
  };
  try {
    return await new Promise<ExtractionResult>((resolve, reject) => {
      child.on('error', reject);
      child.once('message', (result: ExtractionResult) => resolve(result));
      // A timeout and the memory cap both end the process by a signal, and leave no exit code.
      child.once('exit', (exitCode) =>
        exitCode === null
          ? resolve({ failure: 'tooComplex' })
          : reject(new Error(`The extraction process ended with exitCode ${exitCode}`)),
      );
      child.send(request);
    });
  } finally {
    child.kill('SIGKILL');
  }
}
