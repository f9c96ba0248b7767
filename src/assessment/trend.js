import {getProtocol} from './protocol';
import {TURNS} from './turns';

export const CHANCE_ACCURACY_PCT = 100 / TURNS.length;

const hasSameProtocol = (session, otherSession) =>
  Object.entries(getProtocol(session)).every(
    ([name, value]) => otherSession[name] === value,
  );

/**
 * Returns the completed, valid evaluations among sessions. isProtocolChanged
 * marks each whose settings differ from those of the one before.
 */
export const getTrendEvaluations = sessions =>
  sessions
    .filter(
      session =>
        session.kind === 'evaluation' &&
        session.status === 'completed' &&
        session.invalidReason === null,
    )
    .map((evaluation, index, evaluations) => ({
      ...evaluation,
      isProtocolChanged:
        index > 0 && !hasSameProtocol(evaluation, evaluations[index - 1]),
    }));
