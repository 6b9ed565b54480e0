/** Runs `main`, and reports a failure as one line and a non-zero exit code. */
export async function runCli(main) {
  try {
    await main();
    process.exit(0);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

export function waitForStopSignal() {
  return new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
  );
}
