import {COLUMNS_BY_RESOURCE} from './columns';
import {formatCsvHeader, formatCsvRows} from './csv';
import {getSessionSubject, writeExport} from './exportDirectory';

const writeCsvFile = async (
  {repository, files},
  {path, resourceName, sessionId, onPageWritten},
) => {
  const columns = COLUMNS_BY_RESOURCE[resourceName];
  await files.appendText(path, formatCsvHeader(columns));
  let cursor = 0;
  while (cursor !== null) {
    const page = await repository.readExportPage(resourceName, {
      sessionId,
      cursor,
    });
    await files.appendText(path, formatCsvRows(columns, page.records));
    onPageWritten(page.records.length);
    cursor = page.nextCursor;
  }
};

const writeCsvFiles = async (
  services,
  {getPath, resourceNames, sessionId, onProgress},
) => {
  let totalCount = 0;
  for (const resourceName of resourceNames) {
    totalCount += await services.repository.countExportRecords(resourceName, {
      sessionId,
    });
  }
  let writtenCount = 0;
  const onPageWritten = recordCount => {
    writtenCount += recordCount;
    onProgress?.(totalCount === 0 ? 1 : writtenCount / totalCount);
  };

  const paths = [];
  for (const resourceName of resourceNames) {
    const path = getPath(`${resourceName}.csv`);
    await writeCsvFile(services, {
      path,
      resourceName,
      sessionId,
      onPageWritten,
    });
    paths.push(path);
  }
  return paths;
};

/** Writes the responses and summary files of one session, and resolves to their paths. */
export const exportSession = (services, session) =>
  writeExport(services, getSessionSubject(session), getPath =>
    writeCsvFiles(services, {
      getPath,
      resourceNames: ['responses', 'summary'],
      sessionId: session.id,
    }),
  );

/** Writes every file of the study, and resolves to their paths. onProgress receives 0 to 1. */
export const exportAllData = (services, onProgress) =>
  writeExport(services, 'all', getPath =>
    writeCsvFiles(services, {
      getPath,
      resourceNames: Object.keys(COLUMNS_BY_RESOURCE),
      onProgress,
    }),
  );
