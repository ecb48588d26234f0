/** An error and its causes, a line each, as shown under 详情. */
export function describeError(error: unknown): string {
  const { cause } = Object(error) as { cause?: unknown };
  return cause ? `${String(error)}\n${describeError(cause)}` : String(error);
}

/** Writes to the device's own log or the browser's console. Nothing leaves the device. */
export function logError(task: string, error: unknown): void {
  console.warn(`${task} failed:`, error);
}
