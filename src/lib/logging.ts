/** Records a handled failure in the device log. Nothing leaves the device. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
