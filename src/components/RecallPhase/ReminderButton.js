import Icon from 'common/Icon/Icon';
import {ParticipantText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import styles from './styles';

const ReminderButton = ({isDisabled, onPress}) => (
  <Touchable
    android_disableSound
    isDisabled={isDisabled}
    onPress={onPress}
    style={styles.reminderButton}>
    <Icon name="lightbulb" />
    <ParticipantText isStrong>Reminder</ParticipantText>
  </Touchable>
);

export default ReminderButton;
