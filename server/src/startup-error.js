/** A problem with the server's environment. Its message is one line that says what to do. */
export class StartupError extends Error {}

/** Runs an entry point, and reports a StartupError without a stack trace. */
export async function runEntryPoint(start) {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
