/** Runs the main function of a command. A failure prints its message alone and exits with 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
