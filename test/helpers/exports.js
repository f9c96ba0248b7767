import Papa from 'papaparse';

export const readFile = (device, path) =>
  device.files.chunksByPath.get(path).join('');

export const listFiles = device => [...device.files.chunksByPath.keys()];

/** Parses the CSV file among paths whose name ends in suffix. */
export const readCsv = (device, paths, suffix) =>
  Papa.parse(
    readFile(
      device,
      paths.find(path => path.endsWith(suffix)),
    ),
    {header: true, skipEmptyLines: true},
  ).data;

export const getSharedPaths = device =>
  device.share.shareFiles.mock.lastCall[0];

export const readSharedCsv = (device, suffix) =>
  readCsv(device, getSharedPaths(device), suffix);
