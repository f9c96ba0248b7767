import {useQuery} from '@tanstack/react-query';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Page from 'common/Page/Page';
import PageHeader from 'common/Page/PageHeader';
import QueryStatus from 'common/StatusMessage/QueryStatus';
import {BodyText, HeadingText} from 'common/Text/Text';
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
import TrendCard from './TrendCard';
import WithdrawalButton from './WithdrawalButton';

const formatSubtitle = ({studyLabel, createdAt}) =>
  studyLabel
    ? `${studyLabel} · added ${formatDate(createdAt)}`
    : `Added ${formatDate(createdAt)}`;

const ParticipantDetail = ({navigation, route}) => {
  const {participantId} = route.params;
  const {repository} = useServices();
  const {hasPane} = useLayout();
  const query = useQuery({
    queryKey: ['participant', participantId],
    queryFn: () => repository.getParticipantDetail(participantId),
  });

  const participant = query.data;
  if (query.isError || !participant) {
    return <QueryStatus query={query} />;
  }

  const openResult = session =>
    navigation.navigate(SCREEN_RESULT_DETAIL, {sessionId: session.id});
  const trainingList = (
    <TrainingList participant={participant} onSessionPress={openResult} />
  );
  const startActions = <StartActions participant={participant} />;
  const note = participant.note && (
    <View style={styles.note}>
      <HeadingText>Note</HeadingText>
      <BodyText>{participant.note}</BodyText>
    </View>
  );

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
        <TrendCard sessions={participant.sessions} />
        <EvaluationsCard
          sessions={participant.sessions}
          onSessionPress={openResult}
        />
        {!hasPane && <Card>{trainingList}</Card>}
        {!hasPane && note && <Card>{note}</Card>}
      </Page>
      {hasPane && (
        <SafeAreaView edges={['top', 'bottom']} style={styles.pane}>
          <ScrollView contentContainerStyle={styles.paneContent}>
            {trainingList}
            {note}
          </ScrollView>
          <View style={styles.paneFooter}>{startActions}</View>
        </SafeAreaView>
      )}
    </View>
  );
};

export default ParticipantDetail;
