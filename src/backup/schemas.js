// The shape of backup version 1. v.object drops unknown keys, so a parsed record
// has only fields that are database columns.
import * as v from 'valibot';
import {AUDIT_ACTION_LABELS, AUDIT_FIELD_LABELS} from 'assessment/audit';
import {LANDMARK_IDS} from 'assessment/landmarks';
import {participantSchema} from 'assessment/participant';
import {protocolSchema} from 'assessment/protocol';
import {JUNCTION_COUNTS, ROUTE_VERSION} from 'assessment/route';
import {
  ABORT_REASON_LABELS,
  INVALID_REASON_LABELS,
  SESSION_KINDS,
  SESSION_STATUSES,
  visitLabelSchema,
} from 'assessment/session';
import {TRAININGS} from 'assessment/training';
import {TURNS} from 'assessment/turns';
import {isTimestamp} from 'utils/timestamp';
import {SECTION_NAMES} from './format';

const MAX_COUNT = 2 ** 31 - 1;

const uuid = v.pipe(v.string(), v.uuid());
const timestamp = v.pipe(v.string(), v.check(isTimestamp, 'Invalid timestamp'));
// Counts are the most frequent field, and the equivalent v.pipe is three times as slow.
const count = v.custom(
  value => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT,
  issue =>
    `Expected an integer from 0 to ${MAX_COUNT}, received ${issue.received}`,
);
const createKeySchema = labels => v.picklist(Object.keys(labels));

const liveParticipant = v.object({
  id: uuid,
  ...participantSchema.entries,
  lastEvaluationNumber: count,
  createdAt: timestamp,
  withdrawnAt: v.nullable(timestamp),
  deletedAt: v.null(),
});

const deletedParticipant = v.object({
  ...v.entriesFromList(Object.keys(liveParticipant.entries), v.null()),
  id: uuid,
  deletedAt: timestamp,
});

const usedSeed = v.object({
  participantId: uuid,
  seed: count,
  junctionCount: v.picklist(JUNCTION_COUNTS),
});

const junction = v.object({
  junctionIndex: count,
  landmarkId: v.picklist(LANDMARK_IDS),
  correctTurn: v.picklist(TURNS),
});

const response = v.object({
  id: uuid,
  junctionIndex: count,
  attempt: count,
  chosen: v.picklist([...TURNS, 'timeout']),
  correct: v.boolean(),
  latencyMs: v.nullable(count),
  shownAt: timestamp,
  isReminderShown: v.boolean(),
});

const score = v.object({
  firstTryCorrect: count,
  accuracyPct: v.number(),
  meanLatencyMs: v.nullable(count),
  medianLatencyMs: v.nullable(count),
  cumulativeErrors: count,
  timeouts: count,
});

const session = v.object({
  id: uuid,
  participantId: uuid,
  kind: v.picklist(SESSION_KINDS),
  trainingIndex: v.nullable(
    v.picklist(TRAININGS.map(training => training.trainingIndex)),
  ),
  evaluationNumber: v.nullable(count),
  seed: count,
  routeVersion: v.literal(ROUTE_VERSION),
  junctionCount: v.picklist(JUNCTION_COUNTS),
  status: v.picklist(SESSION_STATUSES),
  startedAt: timestamp,
  endedAt: v.nullable(timestamp),
  abortReason: v.nullable(createKeySchema(ABORT_REASON_LABELS)),
  pauseCount: count,
  isGateOverridden: v.boolean(),
  invalidReason: v.nullable(createKeySchema(INVALID_REASON_LABELS)),
  ...visitLabelSchema.entries,
  ...protocolSchema.entries,
  appVersion: v.string(),
  platform: v.string(),
  osVersion: v.string(),
  installationId: uuid,
  junctions: v.array(junction),
  responses: v.array(response),
  score: v.nullable(score),
});

// An audited value is a number or a reason code, never free text.
const auditValue = v.nullable(v.pipe(v.string(), v.regex(/^\w+$/)));

const auditEntry = v.object({
  installationId: uuid,
  sequenceNumber: count,
  occurredAt: timestamp,
  action: createKeySchema(AUDIT_ACTION_LABELS),
  participantId: v.nullable(uuid),
  sessionId: v.nullable(uuid),
  fieldName: v.nullable(createKeySchema(AUDIT_FIELD_LABELS)),
  oldValue: auditValue,
  newValue: auditValue,
});

export const RECORD_SCHEMAS = {
  participants: v.variant('deletedAt', [liveParticipant, deletedParticipant]),
  usedSeeds: usedSeed,
  sessions: session,
  auditEntries: auditEntry,
};

/** The top level. Records are validated afterwards in batches, to report progress. */
export const envelopeSchema = v.object({
  version: v.literal(1),
  createdAt: timestamp,
  appVersion: v.string(),
  protocol: protocolSchema,
  ...v.entriesFromList(SECTION_NAMES, v.array(v.unknown())),
});
