import Dialog from 'common/Dialog/Dialog';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import useDialog from './useDialog';

/**
 * Returns runWithProgress(title, task). It runs task(onProgress) under a dialog
 * that cannot be dismissed, so no record changes while the task reads them.
 */
const useProgressDialog = () => {
  const {openDialog, closeDialog} = useDialog();

  return async (title, task) => {
    const showProgress = progress =>
      openDialog(
        <Dialog title={title}>
          <ProgressBar label={title} progress={progress} />
        </Dialog>,
      );
    showProgress(0);
    try {
      return await task(showProgress);
    } finally {
      closeDialog();
    }
  };
};

export default useProgressDialog;
