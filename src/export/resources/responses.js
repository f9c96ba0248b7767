import {LANDMARK_IDS} from 'assessment/landmarks';
import {MIN_LATENCY_MS} from 'assessment/latency';
import {MAX_RETRY_CAP} from 'assessment/protocol';
import {MAX_JUNCTION_COUNT} from 'assessment/route';
import {TURNS} from 'assessment/turns';
import {SESSION_KEY_COLUMNS} from './sharedColumns';

export default {
  name: 'responses',
  description: 'One row per response, timeouts and retries included.',
  primaryKey: ['response_id'],
  foreignKeys: {participant_id: 'participants', session_id: 'summary'},
  columns: [
    ...SESSION_KEY_COLUMNS,
    {
      name: 'response_id',
      field: 'id',
      type: 'uuid',
      description: 'Identifies the response.',
    },
    {
      name: 'junction_index',
      type: 'integer',
      constraints: {minimum: 1, maximum: MAX_JUNCTION_COUNT},
      description: 'The position of the junction in the route.',
    },
    {
      name: 'landmark_id',
      type: 'string',
      constraints: {enum: LANDMARK_IDS},
      description: 'The landmark at the junction.',
    },
    {
      name: 'correct_turn',
      type: 'string',
      constraints: {enum: TURNS},
      description: 'The turn shown in the study phase.',
    },
    {
      name: 'attempt_number',
      field: 'attempt',
      type: 'integer',
      constraints: {minimum: 1, maximum: MAX_RETRY_CAP},
      description: 'Counts the prompts at this junction, up to retry_cap.',
    },
    {
      name: 'chosen_turn',
      field: 'chosen',
      type: 'string',
      constraints: {enum: [...TURNS, 'timeout']},
      description: "The participant's answer.",
    },
    {
      name: 'is_correct',
      field: 'correct',
      type: 'boolean',
      description: 'chosen_turn equals correct_turn.',
    },
    {
      name: 'latency_ms',
      type: 'integer',
      unit: 'ms',
      isOptional: true,
      constraints: {minimum: MIN_LATENCY_MS},
      description:
        'From the onset of the prompt to touch-down. Empty for a timeout.',
    },
    {
      name: 'shown_at',
      type: 'datetime',
      description: 'The wall-clock time of the onset.',
    },
    {
      name: 'is_reminder_shown',
      type: 'boolean',
      description: 'The participant saw the reminder arrow before answering.',
    },
  ],
};
