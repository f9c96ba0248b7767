import {BackupError} from 'backup/BackupError';
import {pickBackup} from 'backup/readBackup';
import {writeBackup} from 'backup/writeBackup';
import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import ExportErrorNotice from 'common/Notice/ExportErrorNotice';
import Notice from 'common/Notice/Notice';
import {BodyText} from 'common/Text/Text';
import useAction from 'hooks/useAction';
import useDialog from 'hooks/useDialog';
import useExport from 'hooks/useExport';
import useProgressDialog from 'hooks/useProgressDialog';
import useServices from 'hooks/useServices';
import {describeBackupRefusal, describeRestoreError} from './backupMessages';
import RestoreDialog from './RestoreDialog';

const BackupCard = () => {
  const services = useServices();
  const {openDialog, closeDialog} = useDialog();
  const runWithProgress = useProgressDialog();

  const backupExport = useExport(() =>
    runWithProgress('Backing up', onProgress =>
      writeBackup(services, onProgress),
    ),
  );

  const restoreAction = useAction(async () => {
    await services.repository.checkRestoreAllowed();
    const backup = await runWithProgress('Reading the backup', onProgress =>
      pickBackup(services, onProgress),
    );
    if (backup) {
      openDialog(<RestoreDialog backup={backup} onDismiss={closeDialog} />);
    }
  });

  return (
    <Card title="Backup">
      <BodyText>
        This tablet holds the only copy of its records. A backup file can be
        restored on a new or erased tablet.
      </BodyText>
      {backupExport.writeError instanceof BackupError ? (
        <Notice
          tone="danger"
          message={describeBackupRefusal(backupExport.writeError)}
        />
      ) : (
        <ExportErrorNotice exportState={backupExport} />
      )}
      {restoreAction.error && (
        <Notice
          tone="danger"
          message={describeRestoreError(restoreAction.error)}
        />
      )}
      <ButtonRow>
        <Button
          label="Restore"
          variant="secondary"
          onPress={restoreAction.runAction}
        />
        <Button
          label="Back up"
          variant="secondary"
          onPress={backupExport.startExport}
        />
      </ButtonRow>
    </Card>
  );
};

export default BackupCard;
