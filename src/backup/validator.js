import * as v from 'valibot';
import {BackupError} from './BackupError';
import {SECTION_NAMES} from './format';
import {RECORD_SCHEMAS} from './schemas';
import {findSessionViolation} from './sessionConsistency';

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

const createUniquenessCheck = fieldName => {
  const values = new Set();
  return value => {
    const isDuplicate = values.has(value);
    values.add(value);
    return isDuplicate ? `${fieldName} is not unique` : undefined;
  };
};

/** Returns, per section, a function that describes a record's violation or returns undefined. */
const createViolationFinders = () => {
  const liveParticipantsById = new Map();
  const seedKeys = new Set();
  const lastAuditNumbers = new Map();
  const checkId = createUniquenessCheck('id');
  const checkCode = createUniquenessCheck('code');
  const checkEvaluationNumber = createUniquenessCheck('evaluationNumber');
  const getSeedKey = ({participantId, seed}) => `${participantId} ${seed}`;

  const checkParticipant = participant => {
    if (participant.deletedAt) {
      return checkId(participant.id);
    }
    liveParticipantsById.set(participant.id, participant);
    return checkId(participant.id) ?? checkCode(participant.code.toUpperCase());
  };

  const checkParticipantId = ({participantId}) =>
    liveParticipantsById.has(participantId)
      ? undefined
      : 'participantId names no participant';

  const checkUsedSeed = usedSeed => {
    if (seedKeys.has(getSeedKey(usedSeed))) {
      return 'seed is not unique';
    }
    seedKeys.add(getSeedKey(usedSeed));
    return checkParticipantId(usedSeed);
  };

  const checkAllocations = session => {
    const {participantId, evaluationNumber} = session;
    if (!seedKeys.has(getSeedKey(session))) {
      return 'seed is not in usedSeeds';
    }
    if (evaluationNumber === null) {
      return undefined;
    }
    return evaluationNumber >
      liveParticipantsById.get(participantId).lastEvaluationNumber
      ? 'evaluationNumber exceeds lastEvaluationNumber'
      : checkEvaluationNumber(`${participantId} ${evaluationNumber}`);
  };

  const checkSession = session =>
    [session, ...session.responses]
      .map(record => checkId(record.id))
      .find(Boolean) ??
    checkParticipantId(session) ??
    checkAllocations(session) ??
    findSessionViolation(session);

  const checkAuditEntry = ({installationId, sequenceNumber}) => {
    const expectedNumber = (lastAuditNumbers.get(installationId) ?? 0) + 1;
    lastAuditNumbers.set(installationId, sequenceNumber);
    return sequenceNumber === expectedNumber
      ? undefined
      : `sequenceNumber must be ${expectedNumber}, received ${sequenceNumber}`;
  };

  return {
    participants: checkParticipant,
    usedSeeds: checkUsedSeed,
    sessions: checkSession,
    auditEntries: checkAuditEntry,
  };
};

/**
 * Returns parseRecord(sectionName, input), which takes the records of one backup
 * in file order. Writing and reading both use it, so the app never writes a
 * backup that it would refuse.
 */
export const createRecordParser = () => {
  const violationFinders = createViolationFinders();
  const recordCounts = Object.fromEntries(SECTION_NAMES.map(name => [name, 0]));

  return (sectionName, input) => {
    const location = `${sectionName}.${recordCounts[sectionName]}`;
    recordCounts[sectionName] += 1;
    const record = parseWithSchema(
      RECORD_SCHEMAS[sectionName],
      input,
      location,
    );
    const violation = violationFinders[sectionName](record);
    if (violation) {
      throw new BackupError('inconsistent', `${location}: ${violation}`);
    }
    return record;
  };
};
