import * as v from 'valibot';
import {createOptionalTextSchema} from 'utils/validation';

export const MAX_CODE_LENGTH = 20;

export const participantSchema = v.object({
  code: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter a study code.'),
    v.regex(
      /^[A-Za-z0-9-]+$/,
      'Use only letters (A to Z), digits and hyphens.',
    ),
    v.maxLength(MAX_CODE_LENGTH, `Use at most ${MAX_CODE_LENGTH} characters.`),
  ),
  studyLabel: createOptionalTextSchema(60, 'Use at most 60 characters.'),
  note: createOptionalTextSchema(2000, 'Use at most 2,000 characters.'),
});
