import { string, type StringSchema } from "yup";

/** Wraps an input rule of domain/, which returns a message or null, in a yup schema. */
export function createTextSchema(
  validateText: (text: string) => string | null,
): StringSchema<string> {
  return string()
    .defined()
    .test((text, context) => {
      const message = validateText(text);
      return message === null || context.createError({ message });
    });
}
