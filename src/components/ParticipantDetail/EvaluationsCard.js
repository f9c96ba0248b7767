import {View} from 'react-native';
import InvalidBadge from 'common/Badge/InvalidBadge';
import SessionStatusBadge from 'common/Badge/SessionStatusBadge';
import Card from 'common/Card/Card';
import DataTable from 'common/DataTable/DataTable';
import StatusMessage from 'common/StatusMessage/StatusMessage';
import {BodyText, CaptionText} from 'common/Text/Text';
import {
  formatDate,
  formatInteger,
  formatLatency,
  formatPercentage,
} from 'utils/format';
import styles from './styles';

const renderDate = session => (
  <View style={styles.cellLines}>
    <BodyText>{formatDate(session.startedAt)}</BodyText>
    {session.visitLabel && <CaptionText>{session.visitLabel}</CaptionText>}
  </View>
);

const renderStatus = session => (
  <>
    <SessionStatusBadge session={session} />
    <InvalidBadge session={session} />
  </>
);

const COLUMNS = [
  {title: 'No.', minWidth: 38, renderCell: session => session.evaluationNumber},
  {
    title: 'Date',
    minWidth: 114,
    renderCell: renderDate,
  },
  {
    title: 'Status',
    minWidth: 110,
    flexGrow: 600,
    renderCell: renderStatus,
  },
  {
    title: 'Accuracy',
    minWidth: 82,
    renderCell: session => formatPercentage(session.accuracyPct),
  },
  {
    title: 'Median',
    minWidth: 98,
    renderCell: session => formatLatency(session.medianLatencyMs),
  },
  {
    title: 'Errors',
    minWidth: 56,
    renderCell: session => formatInteger(session.cumulativeErrors),
  },
];

const EvaluationsCard = ({sessions, onSessionPress}) => {
  const evaluations = sessions
    .filter(session => session.kind === 'evaluation')
    .reverse();
  return (
    <Card title="Evaluations">
      {evaluations.length === 0 ? (
        <StatusMessage
          icon="route"
          message="No evaluations yet. They follow the five trainings."
        />
      ) : (
        <DataTable
          columns={COLUMNS}
          records={evaluations}
          rowTestID="evaluation-row"
          onRowPress={onSessionPress}
        />
      )}
    </Card>
  );
};

export default EvaluationsCard;
