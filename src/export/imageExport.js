import {getSessionSubject, writeExport} from './exportDirectory';

/** Captures view as the summary image of session, and resolves to an array of its path. */
export const exportSummaryImage = (services, session, view) =>
  writeExport(
    services,
    getSessionSubject(session),
    async ({directory, filePrefix}) => {
      const path = `${directory}/${filePrefix}_summary.png`;
      await services.viewCapture.captureToFile(view, path);
      return [path];
    },
  );
