/** An error that the operator fixes through configuration, and that needs no stack trace. */
export class StartupError extends Error {}

/** Runs the `main` function of an entry point. A StartupError prints one line and exits with 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
