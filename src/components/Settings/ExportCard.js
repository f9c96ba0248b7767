import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import ExportErrorNotice from 'common/Notice/ExportErrorNotice';
import {BodyText} from 'common/Text/Text';
import {exportAllData} from 'export/csvExport';
import useExport from 'hooks/useExport';
import useProgressDialog from 'hooks/useProgressDialog';
import {SCREEN_AUDIT_LOG} from 'navigation/screenNames';

const ExportCard = () => {
  const navigation = useNavigation();
  const runWithProgress = useProgressDialog();
  const dataExport = useExport(services =>
    runWithProgress('Exporting', onProgress =>
      exportAllData(services, onProgress),
    ),
  );
  return (
    <Card title="Study records">
      <BodyText>
        Share every participant, session and response as CSV files, with the
        audit log and a description of the columns.
      </BodyText>
      <ExportErrorNotice exportState={dataExport} />
      <ButtonRow>
        <Button
          label="Audit log"
          variant="secondary"
          onPress={() => navigation.navigate(SCREEN_AUDIT_LOG)}
        />
        <Button
          label="Export all data"
          variant="secondary"
          onPress={dataExport.startExport}
        />
      </ButtonRow>
    </Card>
  );
};

export default ExportCard;
