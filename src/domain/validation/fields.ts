import { z } from "zod";

import { listKeys } from "../collections";
import { QUANTITIES, type Quantity } from "../quantities";
import { MAX_NAME_LENGTH } from "../text";

const MAX_NOTE_LENGTH = 20_000;

/** NumberField replaces this message with the range in the display unit. */
export const OUT_OF_RANGE = "Out of range";

export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
export const nameSchema = optionalNameSchema.min(1, "Enter a name");
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, "Use at most 20,000 characters");
export const dateSchema = z.iso.date("Pick a date");
export const optionalIdSchema = z.string().nullable();

export function defineOptionalNumber(quantity: Quantity): z.ZodNullable<z.ZodNumber> {
  const { min, max } = QUANTITIES[quantity];
  return z
    .number("Enter a number")
    .min(min, OUT_OF_RANGE)
    .max(max, OUT_OF_RANGE)
    .nullable();
}

export function defineNumber(quantity: Quantity): z.ZodType<number, number | null> {
  return defineOptionalNumber(quantity).pipe(z.number("Enter a number"));
}

export function definePositiveNumber(
  quantity: Quantity
): z.ZodType<number, number | null> {
  return defineNumber(quantity).refine((value) => value > 0, "Enter more than 0");
}

export function defineRequiredId(message: string): z.ZodType<string, string | null> {
  return optionalIdSchema.pipe(z.string(message));
}

/** Accepts the keys of `labels`. */
export function defineChoice<Key extends string>(
  labels: Record<Key, string>
): z.ZodType<Key, Key> {
  return z.literal(listKeys(labels));
}
