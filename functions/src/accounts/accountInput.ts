import { z } from "zod";

import { userSchema } from "@/domain/model";
import { documentIdSchema } from "@/functions/src/fleet/documentId";

const nameSchema = z.string().trim().min(1).max(100);

// Firebase Authentication stores an email in lower case, and the profile must match it.
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

export const newFleetSchema = z.object({ id: documentIdSchema.optional(), name: nameSchema });
export type NewFleet = z.input<typeof newFleetSchema>;

export const newUserSchema = z.object({
  id: documentIdSchema.optional(),
  email: emailSchema,
  password: z.string().min(6),
  displayName: nameSchema,
  role: userSchema.shape.role,
  fleetId: documentIdSchema,
});
export type NewUser = z.input<typeof newUserSchema>;

/** Parses `input`, or throws a one-line error that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => [...path, message].join(": "));
  throw new Error(messages.join("; "));
}
