// Android 7 ships SQLite 3.9 and runs one statement per call.
// A column is the snake_case form of its model field. `sequence` is the
// insertion order, which does not depend on the wall clock.
const VERSION_1 = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    installation_id TEXT NOT NULL,
    disclaimer_accepted_at TEXT NOT NULL,
    pin_hash TEXT NOT NULL,
    pin_salt TEXT NOT NULL,
    pin_iteration_count INTEGER NOT NULL,
    recovery_hash TEXT NOT NULL,
    recovery_salt TEXT NOT NULL,
    recovery_iteration_count INTEGER NOT NULL,
    failed_attempt_count INTEGER NOT NULL DEFAULT 0,
    lockout_ends_at TEXT,
    interrupted_session_id TEXT,
    study_ms_per_junction INTEGER NOT NULL,
    response_timeout_ms INTEGER NOT NULL,
    retry_cap INTEGER NOT NULL
  )`,
  `CREATE TABLE participants (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    code TEXT COLLATE NOCASE UNIQUE,
    study_label TEXT,
    note TEXT,
    last_evaluation_number INTEGER,
    created_at TEXT,
    withdrawn_at TEXT,
    deleted_at TEXT,
    CHECK ((code IS NULL) = (deleted_at IS NOT NULL))
  )`,
  `CREATE TABLE used_seeds (
    sequence INTEGER PRIMARY KEY,
    participant_id TEXT NOT NULL REFERENCES participants (id),
    seed INTEGER NOT NULL,
    junction_count INTEGER NOT NULL,
    UNIQUE (participant_id, seed)
  )`,
  `CREATE TABLE sessions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    participant_id TEXT NOT NULL REFERENCES participants (id),
    kind TEXT NOT NULL CHECK (kind IN ('training', 'evaluation')),
    training_index INTEGER,
    evaluation_number INTEGER,
    seed INTEGER NOT NULL,
    route_version INTEGER NOT NULL,
    junction_count INTEGER NOT NULL,
    status TEXT NOT NULL
      CHECK (status IN ('created', 'studying', 'recalling', 'completed', 'aborted')),
    started_at TEXT NOT NULL,
    ended_at TEXT,
    abort_reason TEXT,
    pause_count INTEGER NOT NULL DEFAULT 0,
    is_gate_overridden INTEGER NOT NULL,
    invalid_reason TEXT,
    visit_label TEXT,
    study_ms_per_junction INTEGER NOT NULL,
    response_timeout_ms INTEGER NOT NULL,
    retry_cap INTEGER NOT NULL,
    app_version TEXT NOT NULL,
    platform TEXT NOT NULL,
    os_version TEXT NOT NULL,
    installation_id TEXT NOT NULL,
    UNIQUE (participant_id, evaluation_number)
  )`,
  // Without participant_id, each row of the participant list would read every
  // completed session.
  'CREATE INDEX sessions_by_status ON sessions (status, participant_id)',
  `CREATE TABLE junctions (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    junction_index INTEGER NOT NULL,
    landmark_id TEXT NOT NULL,
    correct_turn TEXT NOT NULL CHECK (correct_turn IN ('left', 'straight', 'right')),
    PRIMARY KEY (session_id, junction_index)
  ) WITHOUT ROWID`,
  // id is only exported. No query reads it, so the largest table has no index on it.
  `CREATE TABLE responses (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    junction_index INTEGER NOT NULL,
    attempt INTEGER NOT NULL,
    chosen TEXT NOT NULL CHECK (chosen IN ('left', 'straight', 'right', 'timeout')),
    correct INTEGER NOT NULL,
    latency_ms INTEGER,
    shown_at TEXT NOT NULL,
    is_reminder_shown INTEGER NOT NULL,
    UNIQUE (session_id, junction_index, attempt),
    CHECK ((latency_ms IS NULL) = (chosen = 'timeout'))
  )`,
  `CREATE TABLE scores (
    session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    first_try_correct INTEGER NOT NULL,
    accuracy_pct REAL NOT NULL,
    mean_latency_ms INTEGER,
    median_latency_ms INTEGER,
    cumulative_errors INTEGER NOT NULL,
    timeouts INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE audit_entries (
    sequence INTEGER PRIMARY KEY,
    installation_id TEXT NOT NULL,
    sequence_number INTEGER NOT NULL,
    occurred_at TEXT NOT NULL,
    action TEXT NOT NULL,
    participant_id TEXT,
    session_id TEXT,
    field_name TEXT,
    old_value TEXT,
    new_value TEXT,
    UNIQUE (installation_id, sequence_number)
  )`,
  `CREATE TRIGGER reject_audit_update BEFORE UPDATE ON audit_entries
   BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END`,
  `CREATE TRIGGER reject_audit_delete BEFORE DELETE ON audit_entries
   WHEN EXISTS (SELECT 1 FROM settings)
   BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END`,
  'CREATE TABLE purge_requests (requested_at TEXT NOT NULL)',
];

/**
 * The statements of each schema version, from version 1. Append a version for
 * every change; never edit a released one.
 */
export const MIGRATIONS = [VERSION_1];
