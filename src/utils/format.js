import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

export const MISSING_VALUE = '—';

// No-break spaces keep a value with its unit, and a dot at the end of its line.
export const SEPARATOR = '\u00A0· ';
export const preventWrapping = text => text.replaceAll(' ', '\u00A0');

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

const integerFormat = new Intl.NumberFormat('en-GB');

// Dropping the offset shows the local time of the recording, whatever the
// tablet's time zone is now.
const parseLocalTime = timestamp =>
  parseISO(timestamp.replace(UTC_OFFSET_PATTERN, ''));

export const formatDate = timestamp =>
  format(parseLocalTime(timestamp), 'd MMM yyyy');

export const formatDateLines = timestamp =>
  ['d MMM', 'yyyy'].map(pattern => format(parseLocalTime(timestamp), pattern));

export const formatDateTime = timestamp =>
  format(parseLocalTime(timestamp), 'd MMM yyyy, HH:mm');

export const formatInteger = value =>
  Number.isFinite(value) ? integerFormat.format(value) : MISSING_VALUE;

export const formatLatency = latencyMs =>
  Number.isFinite(latencyMs) ? `${formatInteger(latencyMs)} ms` : MISSING_VALUE;

export const formatPercentage = percentage =>
  Number.isFinite(percentage) ? `${percentage.toFixed(1)} %` : MISSING_VALUE;

export const formatSeconds = durationMs =>
  preventWrapping(`${durationMs / 1000} s`);

export const formatCount = (count, singularNoun) =>
  preventWrapping(
    `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`,
  );

export const formatSessionName = session =>
  session.kind === 'training'
    ? `Training ${session.trainingIndex}`
    : `Evaluation ${session.evaluationNumber}`;

export const formatProtocol = protocol =>
  [
    `${formatSeconds(protocol.studyMsPerJunction)} per junction`,
    `${formatSeconds(protocol.responseTimeoutMs)} timeout`,
    formatCount(protocol.retryCap, 'attempt'),
  ]
    .map(preventWrapping)
    .join(SEPARATOR);
