import {findSessionViolation} from './sessionConsistency';

const createUniquenessCheck = fieldName => {
  const values = new Set();
  return value => {
    const isDuplicate = values.has(value);
    values.add(value);
    return isDuplicate ? `${fieldName} is not unique` : undefined;
  };
};

/** Creates the checks across one backup's records. Each describes a violation or returns undefined. */
export const createViolationFinders = () => {
  const liveParticipantsById = new Map();
  const seedKeys = new Set();
  const sessionIds = new Set();
  const auditedSessionIds = new Set();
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

  const checkSession = session => {
    sessionIds.add(session.id);
    return (
      [session, ...session.responses]
        .map(record => checkId(record.id))
        .find(Boolean) ??
      checkParticipantId(session) ??
      checkAllocations(session) ??
      findSessionViolation(session)
    );
  };

  const checkAuditEntry = entry => {
    const {installationId, sequenceNumber, action} = entry;
    if (
      action === 'session_started' &&
      liveParticipantsById.has(entry.participantId)
    ) {
      auditedSessionIds.add(entry.sessionId);
    } else if (action === 'session_deleted') {
      auditedSessionIds.delete(entry.sessionId);
    }
    const expectedNumber = (lastAuditNumbers.get(installationId) ?? 0) + 1;
    lastAuditNumbers.set(installationId, sequenceNumber);
    return sequenceNumber === expectedNumber
      ? undefined
      : `sequenceNumber must be ${expectedNumber}, received ${sequenceNumber}`;
  };

  const findMissingSession = () => {
    const missingId = [...auditedSessionIds].find(id => !sessionIds.has(id));
    return missingId && `audited session ${missingId} is missing`;
  };

  return {
    findMissingSession,
    findersBySection: {
      participants: checkParticipant,
      usedSeeds: checkUsedSeed,
      sessions: checkSession,
      auditEntries: checkAuditEntry,
    },
  };
};
