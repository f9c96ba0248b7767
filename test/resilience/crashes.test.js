import {screen} from '@testing-library/react-native';
import {
  enterPin,
  openParticipantDetail,
  openParticipantList,
  openSettings,
  pressButton,
  renderApp,
} from '../helpers/app';
import {createBackupText, setPickedFile} from '../helpers/backup';
import {createConfiguredDevice, createDevice} from '../helpers/device';
import {addParticipant} from '../helpers/records';
import {beginRecall, showResults} from '../helpers/session';

const TABLE_NAMES = [
  'participants',
  'used_seeds',
  'sessions',
  'junctions',
  'responses',
  'scores',
  'audit_entries',
];

/** Launches the app on the database that each statement of runAction would leave. */
const relaunchAfterEachStatement = async (device, runAction) => {
  const crashStates = await device.faults.listCrashStates(runAction);
  screen.unmount();
  const relaunches = [];
  for (const {databaseBytes, executedSql} of crashStates) {
    const relaunchedDevice = await createDevice({databaseBytes});
    await renderApp(relaunchedDevice);
    const isPinRequested =
      screen.queryByText('Enter the supervisor PIN to continue.') !== null;
    relaunches.push({...relaunchedDevice, executedSql, isPinRequested});
    screen.unmount();
  }
  return relaunches;
};

const dumpTables = device =>
  JSON.stringify(
    TABLE_NAMES.map(name => device.queryRows(`SELECT * FROM ${name}`)),
  );

describe('after a termination at any statement of a session', () => {
  let relaunches;

  beforeAll(async () => {
    const device = await openParticipantDetail();
    relaunches = await relaunchAfterEachStatement(device, async () => {
      const {turns, answerPrompts} = await beginRecall(
        device,
        'Start training 1',
      );
      await answerPrompts(turns);
      await showResults();
    });
  });

  test('the PIN is required', () => {
    expect(
      new Set(relaunches.map(({isPinRequested}) => isPinRequested)),
    ).toEqual(new Set([true]));
  });

  test('every committed response is there', () => {
    relaunches.forEach(({executedSql, countRows}) => {
      const committedSql = executedSql.slice(
        0,
        executedSql.lastIndexOf('COMMIT') + 1,
      );
      const expectedCount = committedSql.filter(sql =>
        sql.startsWith('INSERT INTO responses'),
      ).length;
      expect(countRows('responses')).toBe(expectedCount);
    });
  });

  test('the session is absent, interrupted without a score, or completed with one', () => {
    const outcomes = relaunches.map(({queryRows, countRows}) => {
      const [session] = queryRows('SELECT * FROM sessions');
      return `${session?.abort_reason ?? session?.status ?? 'absent'}, ${countRows('scores')} scores`;
    });

    expect([...new Set(outcomes)]).toEqual([
      'absent, 0 scores',
      'interrupted, 0 scores',
      'completed, 1 scores',
    ]);
  });
});

const prepareDeletion = async () => {
  const device = await openParticipantList({trainingCount: 2});
  await pressButton('Delete P-001');
  return {device, runAction: enterPin};
};

const prepareRestore = async () => {
  const oldDevice = await createConfiguredDevice({randomSeed: 2});
  await addParticipant(oldDevice, {trainingCount: 2});
  const device = await openSettings();
  setPickedFile(device, await createBackupText(oldDevice));
  await pressButton('Restore');
  return {device, runAction: () => pressButton('Restore')};
};

describe.each([
  ['a deletion', prepareDeletion],
  ['a restore', prepareRestore],
])('after a termination at any statement of %s', (_, prepareAction) => {
  let relaunches;
  let expectedDumps;

  beforeAll(async () => {
    const {device, runAction} = await prepareAction();
    const dumpBefore = dumpTables(device);
    relaunches = await relaunchAfterEachStatement(device, runAction);
    expectedDumps = [dumpBefore, dumpTables(device)];
  });

  test('the PIN is required', () => {
    expect(
      new Set(relaunches.map(({isPinRequested}) => isPinRequested)),
    ).toEqual(new Set([true]));
  });

  test('the change is atomic', () => {
    expect([...new Set(relaunches.map(dumpTables))]).toEqual(expectedDumps);
  });
});
