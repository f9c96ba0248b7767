import * as v from 'valibot';
import {createOptionalTextSchema} from 'utils/validation';

export const SESSION_KINDS = ['training', 'evaluation'];

export const SESSION_STATUSES = [
  'created',
  'studying',
  'recalling',
  'completed',
  'aborted',
];

export const isFinalStatus = status =>
  status === 'completed' || status === 'aborted';

export const ABORT_REASON_LABELS = {
  interrupted: 'interrupted',
  supervisor_exit: 'by supervisor',
};

export const INVALID_REASON_LABELS = {
  distraction: 'Distraction or disturbance',
  participant_unwell: 'Participant unwell or tired',
  task_misunderstood: 'Task not understood',
  help_given: 'Help was given',
  technical_problem: 'Technical problem',
  wrong_participant: 'Wrong participant',
  other: 'Another reason',
};

export const visitLabelSchema = v.object({
  visitLabel: createOptionalTextSchema(40, 'Use at most 40 characters.'),
});
