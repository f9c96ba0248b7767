import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {View} from 'react-native';
import Card from 'common/Card/Card';
import Page from 'common/Page/Page';
import QueryStatus from 'common/StatusMessage/QueryStatus';
import useServices from 'hooks/useServices';
import AnnotationsCard from './AnnotationsCard';
import LatencyChart from './LatencyChart';
import ResultHeader from './ResultHeader';
import ScoreTiles from './ScoreTiles';
import SessionDetailsCard from './SessionDetailsCard';
import StepTable from './StepTable';
import styles from './styles';

const getSteps = ({junctions, responses}) =>
  junctions.map(junction => ({
    ...junction,
    id: junction.index,
    responses: responses.filter(
      response => response.junctionIndex === junction.index,
    ),
  }));

const ResultDetail = ({route}) => {
  const {sessionId} = route.params;
  const {repository} = useServices();
  const summaryRef = useRef(null);
  const query = useQuery({
    queryKey: ['session', sessionId],
    queryFn: () => repository.getSessionDetail(sessionId),
  });

  const session = query.data;
  if (query.isError || !session) {
    return <QueryStatus query={query} />;
  }

  const steps = getSteps(session);
  return (
    <Page>
      <ResultHeader session={session} summaryRef={summaryRef} />
      {session.kind === 'evaluation' && <AnnotationsCard session={session} />}
      <View style={styles.summaryContainer}>
        <View ref={summaryRef} collapsable={false} style={styles.summary}>
          <ScoreTiles session={session} />
          <Card title="First-response latency by step" style={styles.chartCard}>
            <LatencyChart steps={steps} />
          </Card>
          <Card title="Responses by step">
            <StepTable steps={steps} />
          </Card>
          <SessionDetailsCard session={session} />
        </View>
      </View>
    </Page>
  );
};

export default ResultDetail;
