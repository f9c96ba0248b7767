import {JUNCTION_COUNTS, MAX_JUNCTION_COUNT} from 'assessment/route';
import {ABORT_REASON_LABELS, INVALID_REASON_LABELS} from 'assessment/session';
import {IS_WITHDRAWN_COLUMN, SESSION_KEY_COLUMNS} from './sharedColumns';

const SCORE_COLUMNS = [
  {
    name: 'first_try_correct_count',
    field: 'firstTryCorrect',
    type: 'integer',
    constraints: {minimum: 0, maximum: MAX_JUNCTION_COUNT},
    description: 'Junctions answered correctly at the first attempt.',
  },
  {
    name: 'accuracy_pct',
    type: 'number',
    unit: '%',
    constraints: {minimum: 0, maximum: 100},
    description:
      'first_try_correct_count out of junction_count, to one decimal.',
  },
  {
    name: 'mean_latency_ms',
    type: 'integer',
    unit: 'ms',
    description: 'Mean over first attempts, right or wrong, without timeouts.',
  },
  {
    name: 'median_latency_ms',
    type: 'integer',
    unit: 'ms',
    description:
      'Median over first attempts, right or wrong, without timeouts.',
  },
  {
    name: 'cumulative_errors',
    type: 'integer',
    description: 'Wrong responses and timeouts, over all attempts.',
  },
  {
    name: 'timeout_count',
    field: 'timeouts',
    type: 'integer',
    description: 'Timeouts, over all attempts.',
  },
].map(column => ({...column, isOptional: true}));

export default {
  name: 'summary',
  description:
    'One row per session. The score columns are empty unless it is completed.',
  primaryKey: ['session_id'],
  foreignKeys: {participant_id: 'participants'},
  columns: [
    ...SESSION_KEY_COLUMNS,
    {
      name: 'started_at',
      type: 'datetime',
      description: 'When Begin was pressed.',
    },
    {
      name: 'ended_at',
      type: 'datetime',
      isOptional: true,
      description:
        'When the end was saved. Empty if the app was terminated first.',
    },
    {
      name: 'abort_reason',
      type: 'string',
      isOptional: true,
      constraints: {enum: Object.keys(ABORT_REASON_LABELS)},
      description: 'Why the session was aborted.',
    },
    {
      name: 'is_gate_overridden',
      type: 'boolean',
      description: 'The evaluation began before five trainings were complete.',
    },
    {
      name: 'junction_count',
      type: 'integer',
      constraints: {enum: JUNCTION_COUNTS},
      description: 'The length of the route.',
    },
    ...SCORE_COLUMNS,
    {
      name: 'pause_count',
      type: 'integer',
      description: 'How often the stimulus was covered and presented again.',
    },
    {
      name: 'study_ms_per_junction',
      type: 'integer',
      unit: 'ms',
      description: 'Protocol setting: study time per junction.',
    },
    {
      name: 'response_timeout_ms',
      type: 'integer',
      unit: 'ms',
      description: 'Protocol setting: time allowed for a response.',
    },
    {
      name: 'retry_cap',
      type: 'integer',
      description:
        'Protocol setting: attempts per junction, counting the first.',
    },
    {
      name: 'route_version',
      type: 'integer',
      description: 'The version of the route generator.',
    },
    {
      name: 'app_version',
      type: 'string',
      description: 'The version of TenTurns that ran the session.',
    },
    {
      name: 'platform',
      type: 'string',
      description: 'The operating system that ran the session.',
    },
    {
      name: 'os_version',
      type: 'string',
      description: 'The version of that operating system.',
    },
    {
      name: 'installation_id',
      type: 'uuid',
      description: 'Identifies the installation that ran the session.',
    },
    {
      name: 'visit_label',
      type: 'string',
      isOptional: true,
      description: "The supervisor's name for the visit.",
    },
    {
      name: 'is_invalid',
      type: 'boolean',
      description: 'A supervisor marked the evaluation invalid.',
    },
    {
      name: 'invalid_reason',
      type: 'string',
      isOptional: true,
      constraints: {enum: Object.keys(INVALID_REASON_LABELS)},
      description: 'Why the evaluation is invalid.',
    },
    IS_WITHDRAWN_COLUMN,
  ],
};
