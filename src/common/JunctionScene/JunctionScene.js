import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLandmark} from 'assessment/landmarks';
import {TURN_INSTRUCTIONS} from 'assessment/turns';
import Icon from 'common/Icon/Icon';
import {ParticipantText} from 'common/Text/Text';
import Colors from 'theme/Colors';

/** A junction at rest, filling its parent. landmarkId and turn are each drawn if given. */
const JunctionScene = ({landmarkId, turn}) => (
  <View style={styles.scene}>
    {landmarkId && (
      <>
        <Icon name={getLandmark(landmarkId).iconKey} size={120} />
        <ParticipantText isStrong testID="landmark-label">
          {getLandmark(landmarkId).label}
        </ParticipantText>
      </>
    )}
    {turn && (
      <ParticipantText isStrong testID="turn-label">
        {TURN_INSTRUCTIONS[turn]}
      </ParticipantText>
    )}
  </View>
);

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: Colors.infoSurface,
  },
});

export default memo(JunctionScene);
