import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {AccessProvider} from 'hooks/useAccess';
import useServices from 'hooks/useServices';
import Colors from 'theme/Colors';
import {launchApp} from './launchApp';
import LaunchErrorScreen from './LaunchErrorScreen';
import styles from './styles';

/** Renders children, under their initial access state, once the launch has succeeded. */
const Launch = ({children}) => {
  const services = useServices();
  const [result, setResult] = useState({});

  const startLaunch = useCallback(() => {
    setResult({});
    launchApp(services).then(
      access => setResult({access}),
      error => setResult({error}),
    );
  }, [services]);

  useEffect(startLaunch, [startLaunch]);

  if (result.access) {
    return (
      <AccessProvider initialAccess={result.access}>{children}</AccessProvider>
    );
  }
  if (result.error) {
    return <LaunchErrorScreen error={result.error} onRetry={startLaunch} />;
  }
  return (
    <View style={styles.splash}>
      <Icon name="logo" size={120} />
      <ActivityIndicator aria-label="Loading" color={Colors.white} />
    </View>
  );
};

export default Launch;
