import {getProtocol} from 'assessment/protocol';
import {generateRoute, ROUTE_VERSION} from 'assessment/route';
import {selectSeed} from 'assessment/seed';
import {getJunctionCount} from 'assessment/training';
import {appendSessionAuditEntry} from './auditLog';
import {getParticipant} from './participants';
import {
  insertRecord,
  insertRecords,
  selectRecords,
  updateRecord,
} from './records';
import {getSession, getSessionDetail} from './sessionQueries';
import {getSettings} from './settings';

// used_seeds and last_evaluation_number outlive a deleted session, so neither a
// seed nor a number is ever reused.
const allocateSeed = async (
  transaction,
  {participantId, kind},
  junctionCount,
) => {
  const usedSeeds = await selectRecords(
    transaction,
    'SELECT seed, junction_count FROM used_seeds WHERE participant_id = ? ORDER BY sequence',
    [participantId],
  );
  const seed = selectSeed({
    kind,
    junctionCount,
    usedSeeds,
    random: transaction.random,
  });
  await insertRecord(transaction, 'used_seeds', {
    participantId,
    seed,
    junctionCount,
  });
  return seed;
};

const allocateEvaluationNumber = async (transaction, participant) => {
  const lastEvaluationNumber = participant.lastEvaluationNumber + 1;
  await updateRecord(transaction, 'participants', participant.id, {
    lastEvaluationNumber,
  });
  return lastEvaluationNumber;
};

const insertSession = async (transaction, plan) => {
  const settings = await getSettings(transaction);
  const participant = await getParticipant(transaction, plan.participantId);
  if (participant.withdrawnAt) {
    throw new Error(`participantId ${participant.id} is withdrawn`);
  }
  const junctionCount = getJunctionCount(plan);
  const seed = await allocateSeed(transaction, plan, junctionCount);
  const isEvaluation = plan.kind === 'evaluation';

  await insertRecord(transaction, 'sessions', {
    id: plan.id,
    participantId: participant.id,
    kind: plan.kind,
    trainingIndex: isEvaluation ? null : plan.trainingIndex,
    evaluationNumber: isEvaluation
      ? await allocateEvaluationNumber(transaction, participant)
      : null,
    isGateOverridden: plan.isGateOverridden ?? false,
    seed,
    routeVersion: ROUTE_VERSION,
    junctionCount,
    status: 'created',
    startedAt: transaction.timestamp,
    installationId: settings.installationId,
    ...getProtocol(settings),
    ...transaction.appInfo,
  });
  await insertRecords(
    transaction,
    'junctions',
    generateRoute(seed, junctionCount).map(({index, ...junction}) => ({
      sessionId: plan.id,
      junctionIndex: index,
      ...junction,
    })),
  );
};

/**
 * Stores a new session with its route and the current protocol settings, and
 * resolves to its detail. A retry with the same plan.id stores nothing more.
 *
 * plan is {id, participantId, kind, trainingIndex?, isGateOverridden?}.
 */
export const saveSession = async (transaction, plan) => {
  if (!(await getSession(transaction, plan.id))) {
    await insertSession(transaction, plan);
    if (plan.isGateOverridden) {
      await appendSessionAuditEntry(transaction, plan, {
        action: 'gate_overridden',
      });
    }
    await appendSessionAuditEntry(transaction, plan, {
      action: 'session_started',
    });
  }
  return getSessionDetail(transaction, plan.id);
};
