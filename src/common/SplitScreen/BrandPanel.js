import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import RouteMap from 'assets/route_map.svg';
import {BodyText, ParticipantTitleText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** The illustration of the screens that precede supervisor mode. */
const BrandPanel = () => (
  <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.panel}>
    <View aria-hidden style={styles.map}>
      <RouteMap width="100%" height="100%" />
    </View>
    <View style={styles.titles}>
      <ParticipantTitleText style={styles.name}>TenTurns</ParticipantTitleText>
      <BodyText style={styles.tagline}>A supervised route-memory test</BodyText>
    </View>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Metrics.gap,
    paddingVertical: Metrics.smallGap,
    overflow: 'hidden',
    backgroundColor: Colors.navy,
  },
  map: {flexShrink: 1, width: '78%', height: '44%'},
  titles: {paddingHorizontal: Metrics.gap},
  name: {color: Colors.white, textAlign: 'center'},
  tagline: {color: Colors.textOnNavy, textAlign: 'center'},
});

export default BrandPanel;
