import { z } from "zod";

import { normalizeText } from "../text";

const MIN_PASSWORD_LENGTH = 8;

export const DELETE_CONFIRMATION_WORD = "delete";

export const newPasswordSchema = z
  .object({
    password: z
      .string()
      .refine(
        (password) => [...password.normalize("NFC")].length >= MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters`
      ),
    repeatedPassword: z.string()
  })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ["repeatedPassword"],
    message: "The two passwords differ"
  });

export const restorePasswordSchema = z.object({
  password: z.string().min(1, "Enter the password")
});

export const deleteAllSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => normalizeText(text) === DELETE_CONFIRMATION_WORD,
      `Type “${DELETE_CONFIRMATION_WORD}” to go on`
    )
});
