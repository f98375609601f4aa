/** Runs a command's `main`. On failure, prints the error message and sets exit code 1. */
export async function runCommand(main: () => Promise<void> | void): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exitCode = 1;
  }
}
