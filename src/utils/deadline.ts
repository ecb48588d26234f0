/** How long storage may take before the user hears of it. */
const PATIENCE_MS = 3000;

/** Rejects when the work takes too long. The work itself goes on. */
export function inTime<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No answer within ${PATIENCE_MS} ms`)),
      PATIENCE_MS,
    );
    work.then(resolve, reject).then(() => clearTimeout(timer));
  });
}
