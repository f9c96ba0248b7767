import {useQuery} from '@tanstack/react-query';
import {ScrollView, View} from 'react-native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Page from 'common/Page/Page';
import PageHeader from 'common/Page/PageHeader';
import QueryStatus from 'common/StatusMessage/QueryStatus';
import {BodyText} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import useServices from 'hooks/useServices';
import {
  SCREEN_PARTICIPANT_FORM,
  SCREEN_RESULT_DETAIL,
} from 'navigation/screenNames';
import {formatDate} from 'utils/format';
import EvaluationsCard from './EvaluationsCard';
import StartActions from './StartActions';
import styles from './styles';
import TrainingList from './TrainingList';
import TrendCards from './TrendCards';
import WithdrawalButton from './WithdrawalButton';

const formatSubtitle = ({studyLabel, createdAt}) =>
  studyLabel
    ? `${studyLabel} · added ${formatDate(createdAt)}`
    : `Added ${formatDate(createdAt)}`;

const ParticipantDetail = ({navigation, route}) => {
  const {participantId} = route.params;
  const {repository} = useServices();
  const {isNarrow, isCompact} = useLayout();
  const query = useQuery({
    queryKey: ['participant', participantId],
    queryFn: () => repository.getParticipantDetail(participantId),
  });

  const participant = query.data;
  if (query.isError || !participant) {
    return <QueryStatus query={query} />;
  }

  const hasPane = !isNarrow && !isCompact;
  const openResult = session =>
    navigation.navigate(SCREEN_RESULT_DETAIL, {sessionId: session.id});
  const trainingList = (
    <TrainingList sessions={participant.sessions} onSessionPress={openResult} />
  );
  const startActions = <StartActions participant={participant} />;

  return (
    <View style={styles.columns}>
      <Page>
        <PageHeader
          title={participant.code}
          subtitle={formatSubtitle(participant)}
          onBack={navigation.goBack}>
          <WithdrawalButton participant={participant} />
          <Button
            label="Edit"
            variant="secondary"
            onPress={() =>
              navigation.navigate(SCREEN_PARTICIPANT_FORM, {participant})
            }
          />
        </PageHeader>
        {!hasPane && <Card>{startActions}</Card>}
        <EvaluationsCard
          sessions={participant.sessions}
          onSessionPress={openResult}
        />
        <TrendCards sessions={participant.sessions} />
        {!hasPane && <Card>{trainingList}</Card>}
        {participant.note && (
          <Card title="Note">
            <BodyText>{participant.note}</BodyText>
          </Card>
        )}
      </Page>
      {hasPane && (
        <View style={styles.pane}>
          <ScrollView contentContainerStyle={styles.paneContent}>
            {trainingList}
          </ScrollView>
          <View style={styles.paneFooter}>{startActions}</View>
        </View>
      )}
    </View>
  );
};

export default ParticipantDetail;
