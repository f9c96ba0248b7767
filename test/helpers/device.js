import initSqlJs from 'sql.js';
import {deriveHash} from 'auth/secretHash';
import {createRepository} from 'store/repository';
import {createMemoryFiles} from '../../dev/standIns/memoryFiles';
import {executeStatement} from '../../dev/standIns/sqlJsConnection';
import {createFakeClock} from '../fakes/fakeClock';
import {createFakeRandom} from '../fakes/fakeRandom';
import {
  createFakeAppState,
  createFakeBackButton,
} from '../fakes/fakeSystemEvents';
import {createFaultInjector} from './faultInjection';

export const TEST_PIN = '4821';
export const WRONG_PIN = '0000';
export const TEST_RECOVERY_CODE = '7K01-M2QX-9ZT4-HB6W-C3RD';

// One iteration keeps the tests quick. The count is stored with the hash.
const TEST_CREDENTIALS = {
  pinHash: deriveHash(TEST_PIN, 'salt', 1),
  pinSalt: 'salt',
  pinIterationCount: 1,
  recoveryHash: deriveHash(TEST_RECOVERY_CODE.replaceAll('-', ''), 'salt', 1),
  recoverySalt: 'salt',
  recoveryIterationCount: 1,
};

/**
 * Creates the services of a new installation: the real repository on an
 * in-memory database, and fakes of the rest.
 */
export const createDevice = async ({databaseBytes, randomSeed} = {}) => {
  const {Database} = await initSqlJs();
  const database = new Database(databaseBytes);
  const faults = createFaultInjector(database);
  const files = createMemoryFiles();

  const device = {
    appInfo: {appVersion: '1.0.0', platform: 'ios', osVersion: '26.0'},
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    clock: createFakeClock(),
    documentPicker: {pickFile: jest.fn(async () => null)},
    files,
    orientation: {lockToLandscape: jest.fn()},
    random: createFakeRandom(randomSeed),
    share: {shareFiles: jest.fn(async () => {})},
    viewCapture: {
      captureToFile: jest.fn((view, path) => files.appendText(path, 'PNG')),
    },

    // Test controls.
    database,
    faults,
    queryRows: sql => executeStatement(database, sql),
    countRows: tableName =>
      device.queryRows(`SELECT * FROM ${tableName}`).length,
    /** Discards the repository's state in memory, as a new process does. */
    restartProcess: () => {
      device.repository = createRepository({
        ...device,
        openConnection: faults.openConnection,
      });
    },
  };
  device.restartProcess();
  return device;
};

/** Creates a device on which the disclaimer is accepted and TEST_PIN is set. */
export const createConfiguredDevice = async options => {
  const device = await createDevice(options);
  await device.repository.open();
  await device.repository.createSettings(TEST_CREDENTIALS);
  return device;
};
