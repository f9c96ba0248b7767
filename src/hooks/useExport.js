import {useEffect, useState} from 'react';
import {useIsInert} from 'common/Inert/Inert';
import useAction from './useAction';
import useServices from './useServices';

/** Runs writeFiles(services), which resolves to file paths, and shares those files. */
const useExport = writeFiles => {
  const services = useServices();
  const isInert = useIsInert();
  const [pathsToShare, setPathsToShare] = useState(null);
  const [shareError, setShareError] = useState(null);

  const {runAction, isBusy, error} = useAction(async () => {
    setShareError(null);
    await services.repository.runPendingWrites();
    setPathsToShare(await writeFiles(services));
  });

  // The share sheet waits while the screen is covered, or it would open above the
  // lock screen. It is not part of the busy state: on Android it may never settle.
  useEffect(() => {
    if (pathsToShare && !isInert) {
      setPathsToShare(null);
      services.share.shareFiles(pathsToShare).catch(setShareError);
    }
  }, [pathsToShare, isInert, services]);

  return {startExport: runAction, isBusy, writeError: error, shareError};
};

export default useExport;
