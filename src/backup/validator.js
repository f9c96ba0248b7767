import * as v from 'valibot';
import {BackupError} from './BackupError';
import {SECTION_NAMES} from './format';
import {createViolationFinders} from './referenceChecks';
import {RECORD_SCHEMAS} from './schemas';

/** Returns input as parsed by schema, or throws a BackupError that names the field. */
export const parseWithSchema = (schema, input, location) => {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    const path = [location, v.getDotPath(issue)].filter(Boolean).join('.');
    throw new BackupError('inconsistent', `${path}: ${issue.message}`);
  }
  return result.output;
};

const throwIfViolated = (location, violation) => {
  if (violation) {
    throw new BackupError('inconsistent', `${location}: ${violation}`);
  }
};

/**
 * Validates one backup: pass its records to parseRecord in file order, then call
 * checkCompleteness. Writing and reading both do, so the app never writes a
 * backup that it would refuse.
 */
export const createBackupValidator = () => {
  const {findersBySection, findMissingSession} = createViolationFinders();
  const recordCounts = Object.fromEntries(SECTION_NAMES.map(name => [name, 0]));

  return {
    parseRecord: (sectionName, input) => {
      const location = `${sectionName}.${recordCounts[sectionName]}`;
      recordCounts[sectionName] += 1;
      const record = parseWithSchema(
        RECORD_SCHEMAS[sectionName],
        input,
        location,
      );
      throwIfViolated(location, findersBySection[sectionName](record));
      return record;
    },
    checkCompleteness: () => throwIfViolated('sessions', findMissingSession()),
  };
};
