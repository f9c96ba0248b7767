import Papa from 'papaparse';
import {exportAllData} from 'export/csvExport';

export const readFile = (device, path) =>
  device.files.chunksByPath.get(path).join('');

export const listFiles = device => [...device.files.chunksByPath.keys()];

export const parseCsv = text =>
  Papa.parse(text, {header: true, skipEmptyLines: true}).data;

export const readFileBySuffix = (device, paths, suffix) =>
  readFile(
    device,
    paths.find(path => path.endsWith(suffix)),
  );

/** Parses the CSV file among paths whose name ends in suffix. */
export const readCsv = (device, paths, suffix) =>
  parseCsv(readFileBySuffix(device, paths, suffix));

export const getSharedPaths = device =>
  device.share.shareFiles.mock.lastCall[0];

export const readSharedCsv = (device, suffix) =>
  readCsv(device, getSharedPaths(device), suffix);

/** Exports all data, and resolves to the text of the file whose name ends in suffix. */
export const exportFileText = async (device, suffix) =>
  readFileBySuffix(device, await exportAllData(device), suffix);
