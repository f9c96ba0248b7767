import {StyleSheet, View} from 'react-native';
import TownPlan10 from 'assets/scenery/town_plan_10.svg';
import TownPlan6 from 'assets/scenery/town_plan_6.svg';
import PictureText from './PictureText';
import styles, {PICTURE_HEIGHT, PICTURE_WIDTH} from './styles';

const PLANS_BY_JUNCTION_COUNT = {6: TownPlan6, 10: TownPlan10};
const ROW_COUNT = 2;

/**
 * A town plan with numbered junctions. Those after previousJunctionCount are
 * highlighted. It shows no path, which could be mistaken for the route.
 */
const RoutePicture = ({junctionCount, previousJunctionCount}) => {
  const TownPlan = PLANS_BY_JUNCTION_COUNT[junctionCount];
  const size = {
    width: PICTURE_WIDTH / (junctionCount / ROW_COUNT),
    height: PICTURE_HEIGHT / ROW_COUNT,
  };
  return (
    <View style={styles.plan}>
      <View style={StyleSheet.absoluteFill}>
        <TownPlan width={PICTURE_WIDTH} height={PICTURE_HEIGHT} />
      </View>
      {Array.from({length: junctionCount}, (_, index) => (
        <View key={index} style={[styles.planCell, size]}>
          <View
            style={[
              styles.junctionNumber,
              index >= previousJunctionCount && styles.newJunctionNumber,
            ]}>
            <PictureText style={[styles.message, styles.lightText]}>
              {index + 1}
            </PictureText>
          </View>
        </View>
      ))}
    </View>
  );
};

export default RoutePicture;
