import type { Service } from "./http/listen";

// Runs a service as this process: reports how it started, and stops it on a signal.
export async function runCommand(
  name: string,
  start: () => Promise<Service>,
): Promise<void> {
  try {
    const service = await start();
    let stopping: Promise<void> | undefined;
    // npm and the terminal may each pass the same Ctrl-C on.
    for (const signal of ["SIGINT", "SIGTERM"]) {
      process.on(signal, () => (stopping ??= service.stop()));
    }
    console.log(`${name} is listening on ${service.url}`);
  } catch (error) {
    console.error(`${name} cannot start: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
