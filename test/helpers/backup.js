import {pickBackup, restoreBackup} from 'backup/readBackup';
import {writeBackup} from 'backup/writeBackup';
import {createSampleStudy} from '../../dev/sampleStudy';
import {createDevice} from './device';
import {readFile} from './exports';

/** Creates a device with the sample study, which has every kind of record. */
export const createSampleDevice = async (randomSeed = 2) => {
  const device = await createDevice({randomSeed});
  await createSampleStudy({
    ...device,
    connection: await device.faults.openConnection(),
  });
  await device.repository.open();
  return device;
};

export const createBackupText = async device => {
  const [path] = await writeBackup(device);
  return readFile(device, path);
};

/** Makes the document picker return a file that contains text. */
export const setPickedFile = (device, text) =>
  device.documentPicker.pickFile.mockResolvedValue({
    byteCount: Buffer.byteLength(text),
    readText: async () => text,
  });

export const restoreBackupText = async (device, text) => {
  setPickedFile(device, text);
  await restoreBackup(device, await pickBackup(device));
};
