import {forEachPage} from 'utils/batches';
import {createProgressTracker, sumCounts} from 'utils/progress';
import {formatTimestamp} from 'utils/timestamp';
import {formatCsvHeader, formatCsvRows} from './csv';
import {formatDataPackage} from './dataPackage';
import {getSessionSubject, writeExport} from './exportDirectory';
import {RESOURCES, SESSION_RESOURCES} from './resources';

const getCsvFileName = (target, resource) =>
  `${target.filePrefix}_${resource.name}.csv`;

const writeCsvFiles = async (
  {repository, files},
  {target, resources, sessionId, advanceProgress},
) => {
  const paths = [];
  for (const resource of resources) {
    const path = `${target.directory}/${getCsvFileName(target, resource)}`;
    await files.appendText(path, formatCsvHeader(resource.columns));
    await forEachPage(
      cursor => repository.readExportPage(resource.name, {sessionId, cursor}),
      async page => {
        await files.appendText(
          path,
          formatCsvRows(resource.columns, page.records),
        );
        await advanceProgress?.(page.rowCount);
      },
    );
    paths.push(path);
  }
  return paths;
};

// Frictionless tools expect exactly this file name.
const writeDataPackage = async ({files, clock, appInfo}, target) => {
  const path = `${target.directory}/datapackage.json`;
  await files.appendText(
    path,
    formatDataPackage({
      resources: RESOURCES,
      getFileName: resource => getCsvFileName(target, resource),
      createdAt: formatTimestamp(clock.getDate()),
      appVersion: appInfo.appVersion,
    }),
  );
  return path;
};

/** Writes the responses and summary files of one session, and resolves to their paths. */
export const exportSession = (services, session) =>
  writeExport(services, getSessionSubject(session), target =>
    writeCsvFiles(services, {
      target,
      resources: SESSION_RESOURCES,
      sessionId: session.id,
    }),
  );

/** Writes every file of the study, and resolves to their paths. onProgress receives 0 to 1. */
export const exportAllData = (services, onProgress) =>
  writeExport(services, 'all', async target => {
    const rowCount = await sumCounts(
      RESOURCES.map(resource => resource.name),
      services.repository.countExportRows,
    );
    const advanceProgress = createProgressTracker(
      services.clock,
      rowCount,
      onProgress,
    );
    const csvPaths = await writeCsvFiles(services, {
      target,
      resources: RESOURCES,
      advanceProgress,
    });
    return [...csvPaths, await writeDataPackage(services, target)];
  });
