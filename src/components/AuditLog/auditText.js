import {AUDIT_FIELD_LABELS} from 'assessment/audit';
import {ABORT_REASON_LABELS, INVALID_REASON_LABELS} from 'assessment/session';
import {formatSeconds, formatSessionName, MISSING_VALUE} from 'utils/format';

const VALUE_FORMATTERS_BY_FIELD = {
  abort_reason: reason => ABORT_REASON_LABELS[reason],
  invalid_reason: reason => INVALID_REASON_LABELS[reason],
  study_ms_per_junction: formatSeconds,
  response_timeout_ms: formatSeconds,
};

/** Names the entry's records as they are now, because the log stores only their ids. */
export const describeSubject = entry => {
  if (!entry.participantId) {
    return MISSING_VALUE;
  }
  if (!entry.code) {
    return 'Deleted participant';
  }
  if (!entry.sessionId) {
    return entry.code;
  }
  return `${entry.code} · ${entry.kind ? formatSessionName(entry) : 'deleted session'}`;
};

export const describeChange = ({fieldName, oldValue, newValue}) => {
  if (!fieldName) {
    return MISSING_VALUE;
  }
  const formatValue = VALUE_FORMATTERS_BY_FIELD[fieldName] ?? String;
  const values = [oldValue, newValue]
    .filter(value => value !== null)
    .map(formatValue);
  const label = AUDIT_FIELD_LABELS[fieldName];
  return values.length === 0 ? label : `${label}: ${values.join(' to ')}`;
};
