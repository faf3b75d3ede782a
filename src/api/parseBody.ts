import type { z } from 'zod/v3';

const MAX_LISTED_FIELD_COUNT = 10;

export type BodyResult<Body> =
  | { isValid: true; body: Body }
  | { isValid: false; error: string };

/** Names fields and accepted values, and never repeats a value: it can hold a password. */
function describeIssue(issue: z.ZodIssue, shape: z.ZodRawShape): string {
  const fieldNames = Object.keys(shape).join(', ');
  if (issue.code === 'unrecognized_keys') {
    const unknownNames = issue.keys.slice(0, MAX_LISTED_FIELD_COUNT).join(', ');
    return `unknown field ${unknownNames} (accepted: ${fieldNames})`;
  }
  const [field] = issue.path;
  return field === undefined
    ? `body must be a JSON object (fields: ${fieldNames})`
    : `${field} must be ${shape[field].description}`;
}

export function parseBody<Schema extends z.SomeZodObject>(
  schema: Schema,
  text: string,
): BodyResult<z.output<Schema>> {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that Windows tools write.
    json = JSON.parse(text.trim());
  } catch {
    return { isValid: false, error: 'body must be JSON, in UTF-8' };
  }
  const result = schema.safeParse(json);
  if (result.success) {
    return { isValid: true, body: result.data };
  }
  const messages = result.error.issues.map(issue =>
    describeIssue(issue, schema.shape),
  );
  return { isValid: false, error: [...new Set(messages)].join('; ') };
}
