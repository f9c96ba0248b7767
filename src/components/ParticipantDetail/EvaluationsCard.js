import SessionStatusBadge from 'common/Badge/SessionStatusBadge';
import Card from 'common/Card/Card';
import DataTable from 'common/DataTable/DataTable';
import StatusMessage from 'common/StatusMessage/StatusMessage';
import {
  formatDate,
  formatInteger,
  formatLatency,
  formatPercentage,
} from 'utils/format';

const COLUMNS = [
  {title: 'No.', minWidth: 44, renderCell: session => session.evaluationNumber},
  {
    title: 'Date',
    minWidth: 120,
    renderCell: session => formatDate(session.startedAt),
  },
  {
    title: 'Status',
    minWidth: 175,
    renderCell: session => <SessionStatusBadge session={session} />,
  },
  {
    title: 'Accuracy',
    minWidth: 85,
    renderCell: session => formatPercentage(session.accuracyPct),
  },
  {
    title: 'Median',
    minWidth: 100,
    renderCell: session => formatLatency(session.medianLatencyMs),
  },
  {
    title: 'Errors',
    minWidth: 60,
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
