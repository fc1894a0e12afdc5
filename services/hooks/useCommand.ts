import type { Database } from '@/repositories/database';
import { recordEdits, revertEdits } from '@/services/commands/undo';
import type { CrashReporter } from '@/services/platform/crashReporter';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { useAccountSession } from '@/services/session/SessionContext';
import { showErrorToast, showToast } from '@/shared/utils/toast';
import { UserFacingError } from '@/shared/utils/UserFacingError';

const SAVE_FAILED_MESSAGE = "Couldn't save. Check that your phone has free space, then try again.";

type Command = (database: Database) => Promise<unknown>;

interface CommandOptions {
  /** Shown in a toast whose Undo reverts everything that the command wrote. */
  undoMessage?: string;
}

/** Runs `command` in one transaction. Resolves to false, having told the user, when it fails. */
export type RunCommand = (command: Command, options?: CommandOptions) => Promise<boolean>;

function createCommandRunner(database: Database, crashReporter: CrashReporter): RunCommand {
  return async function runCommand(command, { undoMessage } = {}) {
    try {
      const edits = await recordEdits(database, command);
      if (undoMessage)
        showToast(undoMessage, {
          label: 'Undo',
          onPress: () => runCommand((transaction) => revertEdits(transaction, edits)),
        });
      return true;
    } catch (error) {
      showErrorToast(error instanceof UserFacingError ? error.message : SAVE_FAILED_MESSAGE);
      if (!(error instanceof UserFacingError)) crashReporter.reportError(error);
      return false;
    }
  };
}

export function useCommand(): RunCommand {
  return createCommandRunner(useAccountSession().database, usePlatform().crashReporter);
}
