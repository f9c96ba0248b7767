// A column's `name` is its CSV header, and `field` is the record field that it reads.

const PARTICIPANT_KEY_COLUMNS = [
  {name: 'participant_id', field: 'participantId'},
  {name: 'participant_code', field: 'code'},
  {name: 'study_label', field: 'studyLabel'},
];

const SESSION_KEY_COLUMNS = [
  ...PARTICIPANT_KEY_COLUMNS,
  {name: 'session_id', field: 'sessionId'},
  {name: 'session_kind', field: 'kind'},
  {name: 'training_index', field: 'trainingIndex'},
  {name: 'evaluation_number', field: 'evaluationNumber'},
  {name: 'session_status', field: 'status'},
  {name: 'seed', field: 'seed'},
];

export const COLUMNS_BY_RESOURCE = {
  responses: [
    ...SESSION_KEY_COLUMNS,
    {name: 'response_id', field: 'responseId'},
    {name: 'junction_index', field: 'junctionIndex'},
    {name: 'landmark_id', field: 'landmarkId'},
    {name: 'correct_turn', field: 'correctTurn'},
    {name: 'attempt_number', field: 'attempt'},
    {name: 'chosen_turn', field: 'chosen'},
    {name: 'is_correct', field: 'correct'},
    {name: 'latency_ms', field: 'latencyMs'},
    {name: 'shown_at', field: 'shownAt'},
    {name: 'is_reminder_shown', field: 'isReminderShown'},
  ],
  summary: [
    ...SESSION_KEY_COLUMNS,
    {name: 'started_at', field: 'startedAt'},
    {name: 'ended_at', field: 'endedAt'},
    {name: 'abort_reason', field: 'abortReason'},
    {name: 'is_gate_overridden', field: 'isGateOverridden'},
    {name: 'junction_count', field: 'junctionCount'},
    {name: 'first_try_correct_count', field: 'firstTryCorrect'},
    {name: 'accuracy_pct', field: 'accuracyPct'},
    {name: 'mean_latency_ms', field: 'meanLatencyMs'},
    {name: 'median_latency_ms', field: 'medianLatencyMs'},
    {name: 'cumulative_errors', field: 'cumulativeErrors'},
    {name: 'timeout_count', field: 'timeouts'},
    {name: 'pause_count', field: 'pauseCount'},
    {name: 'study_ms_per_junction', field: 'studyMsPerJunction'},
    {name: 'response_timeout_ms', field: 'responseTimeoutMs'},
    {name: 'retry_cap', field: 'retryCap'},
    {name: 'route_version', field: 'routeVersion'},
    {name: 'app_version', field: 'appVersion'},
    {name: 'platform', field: 'platform'},
    {name: 'os_version', field: 'osVersion'},
    {name: 'installation_id', field: 'installationId'},
  ],
  participants: [
    ...PARTICIPANT_KEY_COLUMNS,
    {name: 'note', field: 'note'},
    {name: 'created_at', field: 'createdAt'},
  ],
};
