import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import SupervisorLayout from 'components/SupervisorLayout/SupervisorLayout';
import useAccess from 'hooks/useAccess';
import Colors from 'theme/Colors';
import {
  SCREEN_PARTICIPANT_DETAIL,
  SCREEN_PARTICIPANT_LIST,
  SCREEN_RESULT_DETAIL,
} from './screenNames';
import {SCREENS_BY_ACCESS_MODE} from './screenSets';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: 'TenTurns',
  headerShown: false,
  contentStyle: {backgroundColor: Colors.page},
};

const createStackState = ({participantId, sessionId}) => ({
  routes: [
    {name: SCREEN_PARTICIPANT_LIST},
    {name: SCREEN_PARTICIPANT_DETAIL, params: {participantId}},
    ...(sessionId ? [{name: SCREEN_RESULT_DETAIL, params: {sessionId}}] : []),
  ],
});

const renderSupervisorLayout = props => <SupervisorLayout {...props} />;

const AppNavigator = () => {
  const {mode, destination} = useAccess();
  const isSupervisor = mode === 'supervisor';

  // The key discards the navigation history whenever the mode changes.
  return (
    <NavigationContainer
      key={mode}
      initialState={
        isSupervisor && destination ? createStackState(destination) : undefined
      }>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={isSupervisor ? renderSupervisorLayout : undefined}>
        {Object.entries(SCREENS_BY_ACCESS_MODE[mode]).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
