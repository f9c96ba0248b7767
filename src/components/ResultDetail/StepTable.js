import {View} from 'react-native';
import {getLandmark} from 'assessment/landmarks';
import {TURN_LABELS} from 'assessment/turns';
import Badge from 'common/Badge/Badge';
import DataTable from 'common/DataTable/DataTable';
import Icon from 'common/Icon/Icon';
import {BodyText} from 'common/Text/Text';
import {
  formatLatency,
  MISSING_VALUE,
  preventWrapping,
  SEPARATOR,
} from 'utils/format';
import styles from './styles';

const ResponseBadge = ({response}) => {
  if (response.chosen === 'timeout') {
    return <Badge label="Timeout" tone="warning" />;
  }
  const label = TURN_LABELS[response.chosen];
  return response.correct ? (
    <Badge
      label={label}
      accessibilityLabel={`${label}, correct`}
      tone="success"
      icon="check"
    />
  ) : (
    <Badge
      label={label}
      accessibilityLabel={`${label}, wrong`}
      tone="danger"
      icon="cross"
    />
  );
};

const renderLandmark = step => {
  const landmark = getLandmark(step.landmarkId);
  return (
    <View style={styles.landmark}>
      <Icon name={landmark.iconKey} size={32} />
      <BodyText>{landmark.label}</BodyText>
    </View>
  );
};

const renderResponses = ({responses}) =>
  responses.length === 0 ? (
    MISSING_VALUE
  ) : (
    <>
      {responses.map(response => (
        <ResponseBadge key={response.id} response={response} />
      ))}
      {responses.some(response => response.isReminderShown) && (
        <Badge label="Reminder used" tone="info" />
      )}
    </>
  );

const formatLatencies = ({responses}) =>
  responses
    .map(response => preventWrapping(formatLatency(response.latencyMs)))
    .join(SEPARATOR) || MISSING_VALUE;

const COLUMNS = [
  {title: 'Step', minWidth: 46, renderCell: step => step.index},
  {title: 'Landmark', minWidth: 180, renderCell: renderLandmark},
  {
    title: 'Correct turn',
    minWidth: 100,
    renderCell: step => TURN_LABELS[step.correctTurn],
  },
  {
    title: 'Responses',
    minWidth: 135,
    flexGrow: 600,
    renderCell: renderResponses,
  },
  {
    title: 'Latencies',
    minWidth: 115,
    flexGrow: 600,
    renderCell: formatLatencies,
  },
];

const StepTable = ({steps}) => (
  <DataTable columns={COLUMNS} records={steps} rowTestID="step-row" />
);

export default StepTable;
