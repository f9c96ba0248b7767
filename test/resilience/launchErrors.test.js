import {screen} from '@testing-library/react-native';
import {CONNECTION_PRAGMAS} from 'store/database';
import {
  openParticipantDetail,
  pressButton,
  pressText,
  queryButton,
  renderApp,
} from '../helpers/app';
import {createConfiguredDevice, createDevice} from '../helpers/device';
import {addParticipant} from '../helpers/records';

const PAGE_SIZE = 4096;

const READ_ONLY_SQL = [
  'PRAGMA quick_check(1)',
  ...CONNECTION_PRAGMAS,
  'PRAGMA user_version',
];

describe.each([
  [
    'a damaged header',
    database => database.export().fill(7, 0, 100),
    'The study records cannot be read',
  ],
  [
    'a damaged page',
    database => database.export().fill(7, 2 * PAGE_SIZE, 3 * PAGE_SIZE),
    'The study records cannot be read',
  ],
  [
    'a newer schema',
    database => database.run('PRAGMA user_version = 99').export(),
    'These records need a newer TenTurns',
  ],
])('a database with %s', (_, createBytes, expectedTitle) => {
  let launchSql;

  beforeEach(async () => {
    const originalDevice = await createConfiguredDevice();
    await addParticipant(originalDevice, {trainingCount: 1});
    const device = await createDevice({
      databaseBytes: createBytes(originalDevice.database),
    });
    launchSql = await device.faults.recordStatements(() => renderApp(device));
  });

  test('is reported on the launch error screen', () => {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is never written to', () => {
    expect(launchSql.filter(sql => !READ_ONLY_SQL.includes(sql))).toEqual([]);
  });
});

test('a restart after a render error opens the lock screen', async () => {
  const device = await openParticipantDetail({evaluationCount: 1});
  device.database.run("UPDATE junctions SET landmark_id = 'unknown'");

  await pressText('100.0 %');
  // React logs the error that the boundary caught.
  jest.spyOn(console, 'error').mockClear();
  await pressButton('Restart');

  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(queryButton('Participants')).toBeNull();
});
