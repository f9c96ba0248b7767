import {useEffect} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from 'components/ErrorBoundary/ErrorBoundary';
import Launch from 'components/Launch/Launch';
import QueryProvider from 'hooks/QueryProvider';
import {ServicesProvider} from 'hooks/useServices';
import AppNavigator from 'navigation/AppNavigator';
import Colors from 'theme/Colors';

const App = ({services, safeAreaMetrics = initialWindowMetrics}) => {
  useEffect(() => {
    services.orientation.lockToLandscape();
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={safeAreaMetrics}>
      <StatusBar hidden />
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        <ServicesProvider services={services}>
          <QueryProvider>
            <ErrorBoundary>
              <Launch>
                <AppNavigator />
              </Launch>
            </ErrorBoundary>
          </QueryProvider>
        </ServicesProvider>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: Colors.page},
});

export default App;
