import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from 'common/Icon/Icon';
import {ParticipantText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import useLayout from 'hooks/useLayout';
import styles from './styles';

const ReminderButton = ({isDisabled, onPress}) => {
  const insets = useSafeAreaInsets();
  const {pagePadding} = useLayout();
  return (
    <Touchable
      android_disableSound
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.reminderButton,
        {right: insets.right + pagePadding, bottom: pagePadding},
      ]}>
      <Icon name="lightbulb" />
      <ParticipantText isStrong>Reminder</ParticipantText>
    </Touchable>
  );
};

export default ReminderButton;
