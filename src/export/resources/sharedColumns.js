import {SESSION_KINDS, SESSION_STATUSES} from 'assessment/session';
import {TRAININGS} from 'assessment/training';

export const PARTICIPANT_KEY_COLUMNS = [
  {
    name: 'participant_id',
    type: 'uuid',
    description: 'Identifies the participant. Unique across tablets.',
  },
  {
    name: 'participant_code',
    field: 'code',
    type: 'string',
    description: 'The study code. Unique on one tablet only.',
  },
  {
    name: 'study_label',
    type: 'string',
    isOptional: true,
    description: "The participant's study or site label.",
  },
];

export const SESSION_KEY_COLUMNS = [
  ...PARTICIPANT_KEY_COLUMNS,
  {name: 'session_id', type: 'uuid', description: 'Identifies the session.'},
  {
    name: 'session_kind',
    field: 'kind',
    type: 'string',
    constraints: {enum: SESSION_KINDS},
    description: 'Trainings give feedback; evaluations do not.',
  },
  {
    name: 'training_index',
    type: 'integer',
    isOptional: true,
    constraints: {minimum: 1, maximum: TRAININGS.length},
    description: 'Which training this is. Empty for an evaluation.',
  },
  {
    name: 'evaluation_number',
    type: 'integer',
    isOptional: true,
    constraints: {minimum: 1},
    description:
      'Counts up per participant and is never reused. Empty for a training.',
  },
  {
    name: 'session_status',
    field: 'status',
    type: 'string',
    constraints: {enum: SESSION_STATUSES},
    description:
      'Only a completed session has a score. The first three values appear only if full storage prevented saving its end.',
  },
  {
    name: 'seed',
    type: 'integer',
    constraints: {minimum: 0},
    description:
      'Regenerates the route, with junction_count and route_version.',
  },
];

export const IS_WITHDRAWN_COLUMN = {
  name: 'is_withdrawn',
  type: 'boolean',
  description: 'The participant was withdrawn at the time of the export.',
};
