import {MIN_LATENCY_MS} from 'assessment/latency';
import {matchesSeed} from 'assessment/route';
import {calculateScore} from 'assessment/score';
import {getJunctionCount} from 'assessment/training';

const hasFieldsOfKind = session =>
  (session.trainingIndex !== null) === (session.kind === 'training') &&
  (session.evaluationNumber !== null) === (session.kind === 'evaluation') &&
  session.junctionCount === getJunctionCount(session);

const hasFieldsOfStatus = session =>
  (session.score !== null) === (session.status === 'completed') &&
  (session.abortReason !== null) === (session.status === 'aborted');

const hasRouteOfSeed = session =>
  matchesSeed(session) &&
  session.junctions.every(
    (junction, offset) => junction.junctionIndex === offset + 1,
  );

const hasConsecutiveResponses = session => {
  let junctionIndex = 1;
  let attempt = 1;
  for (const response of session.responses) {
    if (
      junctionIndex > session.junctionCount ||
      response.junctionIndex !== junctionIndex ||
      response.attempt !== attempt
    ) {
      return false;
    }
    if (response.correct || attempt === session.retryCap) {
      junctionIndex += 1;
      attempt = 1;
    } else {
      attempt += 1;
    }
  }
  const isRouteFinished = junctionIndex > session.junctionCount;
  return isRouteFinished === (session.status === 'completed');
};

const hasCorrectFlags = session =>
  session.responses.every(
    ({chosen, correct, junctionIndex}) =>
      correct === (chosen === session.junctions[junctionIndex - 1].correctTurn),
  );

const hasPossibleLatencies = session =>
  session.responses.every(({chosen, latencyMs}) =>
    chosen === 'timeout'
      ? latencyMs === null
      : latencyMs >= MIN_LATENCY_MS && latencyMs <= session.responseTimeoutMs,
  );

const hasScoreOfResponses = ({score, responses, junctionCount}) =>
  score === null ||
  Object.entries(calculateScore(responses, junctionCount)).every(
    ([name, value]) => score[name] === value,
  );

// Each rule assumes that the earlier ones hold.
const RULES = [
  {
    isSatisfied: hasFieldsOfKind,
    violation:
      'trainingIndex, evaluationNumber or junctionCount does not match kind',
  },
  {
    isSatisfied: hasFieldsOfStatus,
    violation: 'score or abortReason does not match status',
  },
  {isSatisfied: hasRouteOfSeed, violation: 'junctions do not match seed'},
  {
    isSatisfied: hasConsecutiveResponses,
    violation: 'responses are missing or out of order',
  },
  {
    isSatisfied: hasCorrectFlags,
    violation: "a response's correct flag does not match its junction",
  },
  {
    isSatisfied: hasPossibleLatencies,
    violation: "a response's latencyMs is out of range",
  },
  {
    isSatisfied: hasScoreOfResponses,
    violation: 'score does not match responses',
  },
];

/** Describes the first rule that a backup's session record breaks, or returns undefined. */
export const findSessionViolation = session =>
  RULES.find(rule => !rule.isSatisfied(session))?.violation;
