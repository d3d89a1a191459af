import { z } from "zod";

/** Accepts one path segment: no "/", and none of the reserved IDs ".", ".." and "__name__". */
export const documentIdSchema = z
  .string()
  .regex(/^(?!__)[\w-]{1,128}$/, 'expected 1 to 128 letters, digits, "-" or "_"');
