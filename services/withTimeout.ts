// Settles as the work does, or rejects once the time is up: some native calls never answer.
export function withTimeout<T>(work: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("Timed out")), ms);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
