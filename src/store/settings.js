import {DEFAULT_PROTOCOL, protocolSchema} from 'assessment/protocol';
import {createUuid} from 'utils/uuid';
import {parseFields} from 'utils/validation';
import {insertRecord, selectRecord, updateRecord} from './records';

const SETTINGS_ID = 1;

const updateSettings = (transaction, changes) =>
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
  await updateSettings(transaction, parseFields(protocolSchema, input));
};

export const saveCredentials = updateSettings;

export const saveAttemptCounter = (
  transaction,
  {failedAttemptCount, lockoutEndsAt},
) => updateSettings(transaction, {failedAttemptCount, lockoutEndsAt});
