import {useState} from 'react';
import useAction from './useAction';
import useServices from './useServices';

/**
 * Runs writeFiles(services, onProgress), which resolves to file paths, and opens
 * the share sheet with them.
 */
const useExport = writeFiles => {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const [shareError, setShareError] = useState(null);

  const {runAction, isBusy, error} = useAction(async () => {
    setProgress(0);
    setShareError(null);
    const paths = await writeFiles(services, setProgress);
    // Not awaited: on Android the promise may never settle.
    services.share.shareFiles(paths).catch(setShareError);
  });

  return {
    startExport: runAction,
    isBusy,
    progress,
    writeError: error,
    shareError,
  };
};

export default useExport;
