import {IS_WITHDRAWN_COLUMN, PARTICIPANT_KEY_COLUMNS} from './sharedColumns';

export default {
  name: 'participants',
  description: 'One row per participant. No other file holds notes.',
  primaryKey: ['participant_id'],
  columns: [
    ...PARTICIPANT_KEY_COLUMNS,
    {
      name: 'note',
      type: 'string',
      isOptional: true,
      description: "The supervisor's free text.",
    },
    {
      name: 'created_at',
      type: 'datetime',
      description: 'When the participant was added.',
    },
    IS_WITHDRAWN_COLUMN,
    {
      name: 'withdrawn_at',
      type: 'datetime',
      isOptional: true,
      description: 'When the withdrawal was recorded.',
    },
  ],
};
