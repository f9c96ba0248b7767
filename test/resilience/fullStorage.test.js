import {screen} from '@testing-library/react-native';
import {
  enterPin,
  enterWrongPins,
  getButton,
  openParticipantDetail,
  openParticipantList,
  openSettings,
  pressButton,
  pressElement,
  pressText,
  queryButton,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../helpers/app';
import {createDevice} from '../helpers/device';
import {listFiles, readSharedCsv} from '../helpers/exports';
import {getLatestResponseRows, getLatestSessionRow} from '../helpers/records';
import {
  completeStudyPhase,
  longPressExitCorner,
  RECALL_NOTICE_MS,
  openTrainingRecall,
  STUDY_NOTICE_MS,
  TIMEOUT_MS,
  TRAINING_FEEDBACK_MS,
} from '../helpers/session';
import {advanceTime} from '../helpers/time';
import {touchTurnButton} from '../helpers/touch';

const SAVE_ERROR = /Could not save — check free storage/;

const pressIfShown = async name => {
  if (screen.queryByLabelText(name)) {
    await pressButton(name);
  }
};

/** Completes training 1, and retries wherever the app reports a failed write. */
const completeTrainingWithRetries = async device => {
  await pressButton('Start training 1');
  await pressButton('Begin');
  await pressIfShown('Begin');
  await pressButton('Continue');
  await pressIfShown('Try again');
  await advanceTime(STUDY_NOTICE_MS);
  const turns = await completeStudyPhase();
  await pressIfShown('Try again');
  await advanceTime(RECALL_NOTICE_MS);
  for (const turn of turns) {
    await advanceTime(700);
    await touchTurnButton(turn, device.clock.getTimestamp());
    await pressIfShown('Try again');
    await advanceTime(TRAINING_FEEDBACK_MS);
  }
};

test('a session stores each response once, whichever write fails', async () => {
  const referenceDevice = await openParticipantDetail();
  const statements = await referenceDevice.faults.recordStatements(() =>
    completeTrainingWithRetries(referenceDevice),
  );
  const writeIndexes = [...statements.keys()].filter(
    index => !statements[index].startsWith('SELECT'),
  );
  expect(writeIndexes.length).toBeGreaterThan(20);

  for (const writeIndex of writeIndexes) {
    screen.unmount();
    const device = await openParticipantDetail();
    device.faults.failStatement(writeIndex);

    await completeTrainingWithRetries(device);

    expect(getLatestResponseRows(device).map(row => row.latency_ms)).toEqual([
      700, 700, 700, 700,
    ]);
    expect(getLatestSessionRow(device).status).toBe('completed');
  }
});

describe('when a response cannot be saved', () => {
  let device;

  beforeEach(async () => {
    const recall = await openTrainingRecall();
    device = recall.device;
    await advanceTime(700);
    device.faults.failWrites();
    await touchTurnButton(recall.turns[0], device.clock.getTimestamp());
  });

  test('the session pauses on the storage error screen', async () => {
    await advanceTime(2 * TIMEOUT_MS);

    expect(screen.getByText(/You have done nothing wrong/)).toBeOnTheScreen();
    expect(queryButton('Left')).toBeNull();
  });

  test('a retry saves it once, even after leaving the app aborted the session', async () => {
    await pressButton('Try again');
    await setAppState(device, 'background');
    device.faults.clearFaults();
    await setAppState(device, 'active');

    await pressButton('Try again');

    expect(getLatestResponseRows(device)).toMatchObject([{latency_ms: 700}]);
    expect(getLatestSessionRow(device).abort_reason).toBe('interrupted');
  });

  test.each([
    ['Save now', () => pressButton('Save now')],
    ['returning to the app', () => setAppState(device, 'active')],
  ])(
    'after the supervisor leaves the session, %s saves it',
    async (_, triggerSave) => {
      await longPressExitCorner();
      await enterPin();
      device.faults.clearFaults();

      await triggerSave();

      expect(getLatestResponseRows(device)).toMatchObject([{latency_ms: 700}]);
      expect(screen.getByText('Aborted: by supervisor')).toBeOnTheScreen();
      expect(queryButton('Save now')).toBeNull();
    },
  );

  test('an export after storage is freed includes it', async () => {
    await longPressExitCorner();
    await enterPin();
    device.faults.clearFaults();

    await pressText('Unfinished');
    await pressButton('Export CSV');

    expect(readSharedCsv(device, 'responses.csv')).toMatchObject([
      {latency_ms: '700'},
    ]);
  });
});

describe('a form keeps its input', () => {
  test("after SQLite's own full-disk error", async () => {
    const note = 'n'.repeat(2000);
    const device = await openParticipantList({code: 'P-001', note});
    await pressButton('Add participant');
    typeText('Study code', 'P-002');
    typeText('Note', note);
    device.faults.limitDatabaseSize();

    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    device.faults.clearFaults();
    await pressButton('Save');

    expect(
      device.queryRows("SELECT note FROM participants WHERE code = 'P-002'"),
    ).toEqual([{note}]);
  });

  test('in Settings', async () => {
    const device = await openSettings();
    typeText('Retry cap (attempts)', '5');
    device.faults.failWrites();

    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry cap (attempts)')).toHaveDisplayValue(
      '5',
    );
  });

  test('at first launch', async () => {
    const device = await createDevice();
    await renderApp(device);
    await pressElement(screen.getByRole('checkbox'));
    typeText('PIN', '1357');
    typeText('Confirm PIN', '1357');
    device.faults.failWrites();

    await pressButton('Continue');

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getButton('Continue')).toBeEnabled();
  });
});

test.each(['Export all data', 'Back up'])(
  '%s shows the message and leaves no partial file',
  async buttonName => {
    const device = await openSettings({trainingCount: 1});
    const {appendText} = device.files;
    jest
      .spyOn(device.files, 'appendText')
      .mockImplementationOnce(appendText)
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton(buttonName);

    expect(
      screen.getByText('Export failed — check free storage.'),
    ).toBeOnTheScreen();
    expect(listFiles(device)).toEqual([]);
  },
);

describe('after a launch with full storage', () => {
  beforeEach(async () => {
    const {device} = await openTrainingRecall();
    device.faults.failWrites();
    await relaunchApp(device);
  });

  test('the right PIN unlocks', async () => {
    await enterPin();

    expect(getButton('Start training 1')).toBeOnTheScreen();
  });

  test('wrong PINs are still limited', async () => {
    await enterWrongPins(5);

    expect(screen.getByText(/Try again in 60 s/)).toBeOnTheScreen();
  });
});
