import {pickBackup, restoreBackup} from 'backup/readBackup';
import {writeBackup} from 'backup/writeBackup';
import {exportAllData} from 'export/csvExport';
import {createProgressTracker} from 'utils/progress';
import {createFakeClock} from '../fakes/fakeClock';
import {
  createBackupText,
  createSampleDevice,
  setPickedFile,
} from '../helpers/backup';
import {createConfiguredDevice} from '../helpers/device';

let device;

beforeAll(async () => {
  device = await createSampleDevice();
  setPickedFile(device, await createBackupText(device));
});

/** Creates a clock that advances by stepMs on each reading, and runs timers at once. */
const createSteppingClock = stepMs => {
  const clock = createFakeClock();
  return {
    ...clock,
    getTimestamp: () => {
      clock.blockThread(stepMs);
      return clock.getTimestamp();
    },
    setTimer: jest.fn(callback => callback()),
  };
};

const storeBackup = async ({clock}, onProgress) =>
  restoreBackup(
    {...(await createConfiguredDevice()), clock},
    await pickBackup(device),
    onProgress,
  );

describe.each([
  ['exporting all data', exportAllData],
  ['writing a backup', writeBackup],
  ['reading a backup', pickBackup],
  ['storing a backup', storeBackup],
])('%s', (_, runOperation) => {
  test('reports progress that increases to 1', async () => {
    const fractions = [];

    await runOperation({...device, clock: createSteppingClock(50)}, fraction =>
      fractions.push(fraction),
    );

    expect(fractions[0]).toBeLessThan(1);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('yields to the event loop between slow batches', async () => {
    const clock = createSteppingClock(50);
    const onProgress = jest.fn();

    await runOperation({...device, clock}, onProgress);

    expect(clock.setTimer).toHaveBeenCalled();
    expect(clock.setTimer).toHaveBeenCalledTimes(
      onProgress.mock.calls.length - 1,
    );
  });
});

test('a fast batch does not wait for a timer', async () => {
  const clock = createSteppingClock(1);
  const advanceProgress = createProgressTracker(clock, 10);

  await advanceProgress(1);

  expect(clock.setTimer).not.toHaveBeenCalled();
});
