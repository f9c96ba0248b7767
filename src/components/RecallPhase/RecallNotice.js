import {StyleSheet, View} from 'react-native';
import Card from 'common/Card/Card';
import {ParticipantText, ParticipantTitleText} from 'common/Text/Text';
import styles from './styles';

const RecallNotice = () => (
  <View
    style={[
      StyleSheet.absoluteFill,
      styles.sceneOverlay,
      styles.noticeBackdrop,
    ]}>
    <Card style={styles.notice}>
      <ParticipantTitleText style={styles.message}>
        Now it is your turn
      </ParticipantTitleText>
      <ParticipantText style={styles.message}>
        Tap the way you went at each picture.
      </ParticipantText>
    </Card>
  </View>
);

export default RecallNotice;
