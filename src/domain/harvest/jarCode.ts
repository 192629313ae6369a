import type { Jar } from "./jar";

export function encodeJarCode({ id, label, sealedAt }: Jar): string {
  return `jar:${id}|${label}|${sealedAt}`;
}

/** Returns the jar's id, or null for another app's code. The label may itself contain "|". */
export function parseJarCode(code: string): string | null {
  return /^jar:([^|]+)/.exec(code)?.[1] ?? null;
}
