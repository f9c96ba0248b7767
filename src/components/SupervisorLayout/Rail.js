import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Icon from 'common/Icon/Icon';
import {CaptionText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import useLayout from 'hooks/useLayout';
import usePinDialog from 'hooks/usePinDialog';
import useServices from 'hooks/useServices';
import {SCREEN_PARTICIPANT_LIST, SCREEN_SETTINGS} from 'navigation/screenNames';
import Colors from 'theme/Colors';
import styles from './styles';

const RailButton = ({label, icon, isSelected = false, onPress}) => {
  const {isCompact} = useLayout();
  const color = isSelected ? Colors.white : Colors.textOnNavy;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.railButton, isSelected && styles.selectedRailButton]}>
      <Icon name={icon} color={color} />
      {!isCompact && (
        <CaptionText style={[styles.railText, {color}]}>{label}</CaptionText>
      )}
    </Touchable>
  );
};

const Rail = ({navigationState, navigation, onLock}) => {
  const {appInfo} = useServices();
  const {isCompact} = useLayout();
  const requestPin = usePinDialog();
  const isInSettings = navigationState.routes.some(
    ({name}) => name === SCREEN_SETTINGS,
  );

  const openSettings = () => {
    if (isInSettings) {
      navigation.popTo(SCREEN_SETTINGS);
      return;
    }
    requestPin({
      title: 'Open Settings',
      message: 'Enter the supervisor PIN.',
      onVerified: () => navigation.navigate(SCREEN_SETTINGS),
    });
  };

  return (
    <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.rail}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.railContent}>
        <View style={styles.logo}>
          <Icon name="logo" size={isCompact ? 40 : 56} />
        </View>
        <RailButton
          label="Participants"
          icon="users"
          isSelected={!isInSettings}
          onPress={() => navigation.popTo(SCREEN_PARTICIPANT_LIST)}
        />
        <RailButton
          label="Settings"
          icon="sliders"
          isSelected={isInSettings}
          onPress={openSettings}
        />
        <View style={styles.spacer} />
        <RailButton label="Lock" icon="lock" onPress={onLock} />
        <CaptionText
          aria-label={`Version ${appInfo.appVersion}`}
          style={styles.railText}>
          {appInfo.appVersion}
        </CaptionText>
      </ScrollView>
    </SafeAreaView>
  );
};

export default Rail;
