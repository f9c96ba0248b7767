import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {BodyText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** An empty or error state. children is its action. */
const StatusMessage = ({icon, message, children}) => (
  <View style={styles.container}>
    <Icon name={icon} size={40} color={Colors.accent} />
    <BodyText style={styles.message}>{message}</BodyText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Metrics.gap,
    padding: Metrics.cardPadding,
  },
  message: {color: Colors.textSecondary, textAlign: 'center'},
});

export default StatusMessage;
