import {writeBackup} from 'backup/writeBackup';
import {exportAllData} from 'export/csvExport';
import {createConfiguredDevice} from '../helpers/device';
import {addParticipant} from '../helpers/records';

let device;

beforeAll(async () => {
  device = await createConfiguredDevice();
  await addParticipant(device, {evaluationCount: 45});
});

/** Resolves to the page reads and file writes of writeFiles, in order. */
const recordEvents = async (writeFiles, readerName) => {
  const events = [];
  const readPage = async (resourceName, pageArgument) => {
    const page = await device.repository[readerName](
      resourceName,
      pageArgument,
    );
    events.push({type: 'read', resourceName, recordCount: page.records.length});
    return page;
  };
  const appendText = async () => {
    await new Promise(setImmediate);
    events.push({type: 'write'});
  };
  await writeFiles({
    ...device,
    repository: {...device.repository, [readerName]: readPage},
    files: {...device.files, appendText},
  });
  return events;
};

const listPageSizes = (events, resourceName) =>
  events
    .filter(event => event.resourceName === resourceName)
    .map(event => event.recordCount);

test('a CSV export reads the responses of 20 sessions at a time', async () => {
  const events = await recordEvents(exportAllData, 'readExportPage');

  expect(listPageSizes(events, 'responses')).toEqual([200, 200, 50]);
});

test('a backup reads 16 sessions at a time', async () => {
  const events = await recordEvents(writeBackup, 'readBackupPage');

  expect(listPageSizes(events, 'sessions')).toEqual([16, 16, 13]);
});

test.each([
  ['a CSV export', exportAllData, 'readExportPage'],
  ['a backup', writeBackup, 'readBackupPage'],
])(
  '%s writes each page before it reads the next',
  async (_, writeFiles, readerName) => {
    const events = await recordEvents(writeFiles, readerName);

    expect(events.map(event => event.type).join(' ')).not.toContain(
      'read read',
    );
  },
);
