import {useState} from 'react';
import {restoreBackup} from 'backup/readBackup';
import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {showToast} from 'common/Toast/ToastHost';
import useServices from 'hooks/useServices';
import {describeBackupContents} from './backupMessages';

const RestoreDialog = ({backup, onDismiss}) => {
  const services = useServices();
  const [progress, setProgress] = useState(null);

  const storeBackup = async () => {
    setProgress(0);
    try {
      await restoreBackup(services, backup, setProgress);
    } finally {
      setProgress(null);
    }
    showToast('Backup restored');
  };

  return (
    <ConfirmDialog
      title="Restore this backup?"
      message={describeBackupContents(backup)}
      confirmLabel="Restore"
      onConfirm={storeBackup}
      onDismiss={onDismiss}>
      {progress !== null && (
        <ProgressBar label="Restoring" progress={progress} />
      )}
    </ConfirmDialog>
  );
};

export default RestoreDialog;
