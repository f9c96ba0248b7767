import * as v from 'valibot';

/** Rejected input. fieldErrors maps each field name to a message for the user. */
export class ValidationError extends Error {
  constructor(fieldErrors) {
    super(`Invalid fields: ${Object.keys(fieldErrors).join(', ')}`);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

/** Returns input as parsed by an object schema, or throws ValidationError. */
export const parseFields = (schema, input) => {
  const result = v.safeParse(schema, input, {abortPipeEarly: true});
  if (!result.success) {
    throw new ValidationError(
      Object.fromEntries(
        result.issues.map(issue => [v.getDotPath(issue), issue.message]),
      ),
    );
  }
  return result.output;
};

// SQLite bindings truncate text at NUL, and react-native-fs throws on a lone surrogate.
const UNSTORABLE_CODE_POINT = /^[\0\uD800-\uDFFF]$/;

const normalizeText = text =>
  Array.from(text)
    .filter(codePoint => !UNSTORABLE_CODE_POINT.test(codePoint))
    .join('')
    .trim();

/** Creates the schema of optional free text, which is null when blank. */
export const createOptionalTextSchema = (maxLength, lengthMessage) =>
  v.pipe(
    v.nullish(v.string(), ''),
    v.transform(normalizeText),
    v.check(text => Array.from(text).length <= maxLength, lengthMessage),
    v.transform(text => text || null),
  );
