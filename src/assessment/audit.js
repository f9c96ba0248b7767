/** The actions of the audit log, with the words in which a supervisor reads them. */
export const AUDIT_ACTION_LABELS = {
  participant_added: 'Participant added',
  participant_edited: 'Participant edited',
  participant_withdrawn: 'Participant withdrawn',
  participant_reinstated: 'Withdrawal undone',
  participant_deleted: 'Participant deleted',
  gate_overridden: 'Training requirement overridden',
  session_started: 'Session started',
  session_aborted: 'Session aborted',
  session_marked_invalid: 'Evaluation marked invalid',
  session_marked_valid: 'Evaluation marked valid again',
  session_labelled: 'Visit label changed',
  session_deleted: 'Session deleted',
  settings_changed: 'Settings changed',
  pin_changed: 'PIN changed',
  pin_recovered: 'PIN reset with the recovery code',
  recovery_code_replaced: 'Recovery code replaced',
  lockout_started: 'Locked after five wrong attempts',
  backup_restored: 'Backup restored',
};

/** The fields that an audit entry can name. Each is also an export column. */
export const AUDIT_FIELD_LABELS = {
  participant_code: 'Study code',
  study_label: 'Study or site label',
  note: 'Note',
  abort_reason: 'Reason',
  invalid_reason: 'Reason',
  study_ms_per_junction: 'Study time per junction',
  response_timeout_ms: 'Response timeout',
  retry_cap: 'Retry cap',
};
