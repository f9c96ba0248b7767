import {useQuery} from '@tanstack/react-query';
import {View} from 'react-native';
import Page from 'common/Page/Page';
import PageHeader from 'common/Page/PageHeader';
import QueryStatus from 'common/StatusMessage/QueryStatus';
import useLayout from 'hooks/useLayout';
import useServices from 'hooks/useServices';
import AboutCard from './AboutCard';
import AccessCard from './AccessCard';
import BackupCard from './BackupCard';
import EraseCard from './EraseCard';
import ExportCard from './ExportCard';
import ProtocolCard from './ProtocolCard';
import styles from './styles';

const Settings = ({navigation}) => {
  const {repository} = useServices();
  const {isNarrow} = useLayout();
  const query = useQuery({
    queryKey: ['settings'],
    queryFn: () => repository.getSettings(),
  });
  const columnStyle = [styles.stack, !isNarrow && styles.column];

  return (
    <Page>
      <PageHeader title="Settings" onBack={navigation.goBack} />
      <View style={[styles.stack, !isNarrow && styles.columns]}>
        <View style={columnStyle}>
          {query.data ? (
            <ProtocolCard
              settings={query.data}
              reloadSettings={query.refetch}
            />
          ) : (
            <QueryStatus query={query} />
          )}
          <AboutCard />
        </View>
        <View style={columnStyle}>
          <ExportCard />
          <BackupCard />
          <AccessCard />
          <EraseCard />
        </View>
      </View>
    </Page>
  );
};

export default Settings;
