export function fetchOfflineCopies(): void {
  // A phone has every guide and language in its bundle already.
}
