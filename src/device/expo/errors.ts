/** Expo modules derive `code` from the name of the native exception class. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as { code?: string } | undefined)?.code ?? "");
}
