import {DEFAULT_PROTOCOL, protocolSchema} from 'assessment/protocol';
import {toSnakeCase} from 'utils/names';
import {createUuid} from 'utils/uuid';
import {parseFields} from 'utils/validation';
import {appendAuditEntry} from './auditLog';
import {insertRecord, selectRecord, updateRecord} from './records';

const SETTINGS_ID = 1;

export const updateSettings = (transaction, changes) =>
  updateRecord(transaction, 'settings', SETTINGS_ID, changes);

/** Resolves to null until the tablet has been set up. */
export const getSettings = connection =>
  selectRecord(connection, 'SELECT * FROM settings');

/** Sets the tablet up. A retry after an unacknowledged commit replaces credentials. */
export const createSettings = async (transaction, credentials) => {
  if (await getSettings(transaction)) {
    await updateSettings(transaction, credentials);
    return;
  }
  await insertRecord(transaction, 'settings', {
    id: SETTINGS_ID,
    installationId: createUuid(transaction.random),
    disclaimerAcceptedAt: transaction.timestamp,
    ...DEFAULT_PROTOCOL,
    ...credentials,
  });
};

/** Saves the protocol settings, which apply to sessions that begin afterwards. */
export const saveSettings = async (transaction, input) => {
  const protocol = parseFields(protocolSchema, input);
  const settings = await getSettings(transaction);
  await updateSettings(transaction, protocol);
  for (const name of Object.keys(protocol)) {
    if (protocol[name] !== settings[name]) {
      await appendAuditEntry(transaction, {
        action: 'settings_changed',
        fieldName: toSnakeCase(name),
        oldValue: String(settings[name]),
        newValue: String(protocol[name]),
      });
    }
  }
};

export const saveCredentials = async (
  transaction,
  credentials,
  auditAction,
) => {
  await updateSettings(transaction, credentials);
  await appendAuditEntry(transaction, {action: auditAction});
};

export const saveAttemptCounter = (
  transaction,
  {failedAttemptCount, lockoutEndsAt},
) => updateSettings(transaction, {failedAttemptCount, lockoutEndsAt});

export const saveLockout = async (transaction, counter) => {
  await saveAttemptCounter(transaction, counter);
  await appendAuditEntry(transaction, {action: 'lockout_started'});
};
