import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import styles from './styles';

const CORRECT_MARK = {
  label: 'Correct',
  icon: 'check',
  backgroundColor: Colors.success,
};
const WRONG_MARK = {
  label: 'Wrong',
  icon: 'cross',
  backgroundColor: Colors.danger,
};

/** The green tick or red cross of a training session. */
const FeedbackMark = ({isCorrect}) => {
  const {isCompact} = useLayout();
  const {label, icon, backgroundColor} = isCorrect ? CORRECT_MARK : WRONG_MARK;
  return (
    <View style={[StyleSheet.absoluteFill, styles.sceneOverlay]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.mark, {backgroundColor}]}>
        <Icon name={icon} size={isCompact ? 64 : 120} color={Colors.white} />
      </View>
    </View>
  );
};

export default FeedbackMark;
