/** Rejects if a platform call, some of which can hang, has not answered in time. */
export function withTimeout<T>(
  call: Promise<T>,
  timeoutMs: number,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("The recognizer did not answer.")),
      timeoutMs,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
