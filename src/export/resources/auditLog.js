import {AUDIT_ACTION_LABELS, AUDIT_FIELD_LABELS} from 'assessment/audit';

export default {
  name: 'audit_log',
  description:
    'One row per recorded change. Its ids can name deleted records, so they are not foreign keys.',
  primaryKey: ['installation_id', 'sequence_number'],
  columns: [
    {
      name: 'installation_id',
      type: 'uuid',
      description: 'Identifies the installation on which the change was made.',
    },
    {
      name: 'sequence_number',
      type: 'integer',
      constraints: {minimum: 1},
      description: 'Consecutive within an installation.',
    },
    {
      name: 'occurred_at',
      type: 'datetime',
      description: 'The wall-clock time of the change.',
    },
    {
      name: 'action',
      type: 'string',
      constraints: {enum: Object.keys(AUDIT_ACTION_LABELS)},
      description: 'What happened.',
    },
    {
      name: 'participant_id',
      type: 'uuid',
      isOptional: true,
      description: 'The participant concerned.',
    },
    {
      name: 'session_id',
      type: 'uuid',
      isOptional: true,
      description: 'The session concerned.',
    },
    {
      name: 'field_name',
      type: 'string',
      isOptional: true,
      constraints: {enum: Object.keys(AUDIT_FIELD_LABELS)},
      description:
        'The column that changed. Each changed column has its own row.',
    },
    {
      name: 'old_value',
      type: 'string',
      isOptional: true,
      description: 'The previous setting or reason. Never a code or free text.',
    },
    {
      name: 'new_value',
      type: 'string',
      isOptional: true,
      description: 'The new setting or reason. Never a code or free text.',
    },
  ],
};
