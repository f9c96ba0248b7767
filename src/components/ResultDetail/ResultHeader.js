import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import ExportErrorNotice from 'common/Notice/ExportErrorNotice';
import PageHeader from 'common/Page/PageHeader';
import {showToast} from 'common/Toast/ToastHost';
import {exportSession} from 'export/csvExport';
import {exportSummaryImage} from 'export/imageExport';
import useDeletion from 'hooks/useDeletion';
import useExport from 'hooks/useExport';
import usePinDialog from 'hooks/usePinDialog';
import {formatDateTime, formatProtocol, formatSessionName} from 'utils/format';

const ResultHeader = ({session, summaryRef}) => {
  const navigation = useNavigation();
  const requestPin = usePinDialog();
  const {deleteSession} = useDeletion();
  const csvExport = useExport(services => exportSession(services, session));
  const imageExport = useExport(services =>
    exportSummaryImage(services, session, summaryRef.current),
  );

  const confirmDeletion = () =>
    requestPin({
      title: `Delete ${formatSessionName(session)}?`,
      message:
        'This removes the session with its responses and scores. It cannot be undone.',
      isDestructive: true,
      onVerified: async () => {
        await deleteSession(session.id);
        showToast('Session deleted');
        navigation.goBack();
      },
    });

  return (
    <>
      <PageHeader
        title={`${session.participant.code} · ${formatSessionName(session)}`}
        subtitle={`${formatDateTime(session.startedAt)} · ${formatProtocol(session)}`}
        onBack={navigation.goBack}>
        <Button label="Delete" variant="secondary" onPress={confirmDeletion} />
        <Button
          label="Save summary image"
          variant="secondary"
          isBusy={imageExport.isBusy}
          onPress={imageExport.startExport}
        />
        <Button
          label="Export CSV"
          isBusy={csvExport.isBusy}
          onPress={csvExport.startExport}
        />
      </PageHeader>
      <ExportErrorNotice exportState={csvExport} />
      <ExportErrorNotice exportState={imageExport} />
    </>
  );
};

export default ResultHeader;
