import type {z} from 'zod';

/** The message to show beside each invalid field, by field name. */
export type FieldMessages = Record<string, string>;

export const DATE_ORDER_MESSAGE =
  'The end date cannot be before the start date.';

/** Returns the first message of each invalid field, as Formik's `validate` expects. */
export function validateForm(
  schema: z.ZodType,
  values: unknown,
): FieldMessages {
  const messages: FieldMessages = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    messages[String(issue.path[0])] ??= issue.message;
  }
  return messages;
}

function describeRule(rule: string): string {
  const [name, parameter] = rule.split('=');
  switch (name) {
    case 'min':
      return `Enter at least ${parameter} characters.`;
    case 'max':
      return `Use at most ${parameter} characters.`;
    case 'unknown_reference':
      return 'This is no longer available. Choose another.';
    case 'before_start':
      return DATE_ORDER_MESSAGE;
    default:
      return 'This value was not accepted. Check it and try again.';
  }
}

/** Converts the `fieldErrors` of a 422 response to messages for the user. */
export function describeFieldErrors(
  fieldErrors: Record<string, string>,
): FieldMessages {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([field, rule]) => [
      field,
      describeRule(rule),
    ]),
  );
}
