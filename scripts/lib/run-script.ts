const PARENT_POLL_MS = 200;

/** Runs the body of an npm script. A failure is printed as one line and sets the exit code. */
export function runScript(main: () => Promise<void>) {
  stopWithNpm();
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

// npm passes SIGTERM to the shell that runs the script, and Debian's shell dies without passing it
// on. Losing that parent is therefore taken as the signal.
function stopWithNpm() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
  }, PARENT_POLL_MS).unref();

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => {
      clearInterval(watch);
      // Listening took away the default, which is to end the process unless something handles it.
      if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
    });
  }
}
