import {StyleSheet, View} from 'react-native';
import Card from 'common/Card/Card';
import {ParticipantText, ParticipantTitleText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** Announces a phase above its dimmed scene. */
const SceneNotice = ({title, message}) => (
  <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
    <Card style={styles.card}>
      <ParticipantTitleText style={styles.text}>{title}</ParticipantTitleText>
      {message && (
        <ParticipantText style={styles.text}>{message}</ParticipantText>
      )}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: Colors.backdrop,
  },
  card: {
    maxWidth: '90%',
    gap: Metrics.smallGap,
    paddingHorizontal: 32,
    borderRadius: Metrics.largeRadius,
  },
  text: {textAlign: 'center'},
});

export default SceneNotice;
