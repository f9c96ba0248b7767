import {getSessionSubject, writeExport} from './exportDirectory';

/** Captures view as the summary image of session, and resolves to an array of its path. */
export const exportSummaryImage = (services, session, view) =>
  writeExport(services, getSessionSubject(session), async getPath => {
    const path = getPath('summary.png');
    await services.viewCapture.captureToFile(view, path);
    return [path];
  });
