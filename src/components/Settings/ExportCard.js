import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import ExportErrorNotice from 'common/Notice/ExportErrorNotice';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {BodyText} from 'common/Text/Text';
import {exportAllData} from 'export/csvExport';
import useExport from 'hooks/useExport';

const ExportCard = () => {
  const dataExport = useExport(exportAllData);
  return (
    <Card title="Study records">
      <BodyText>
        Share every participant, session and response as CSV files.
      </BodyText>
      {dataExport.isBusy && (
        <ProgressBar label="Exporting" progress={dataExport.progress} />
      )}
      <ExportErrorNotice exportState={dataExport} />
      <ButtonRow>
        <Button
          label="Export all data"
          variant="secondary"
          isBusy={dataExport.isBusy}
          onPress={dataExport.startExport}
        />
      </ButtonRow>
    </Card>
  );
};

export default ExportCard;
