import {View} from 'react-native';
import {TURN_INSTRUCTIONS} from 'assessment/turns';
import Icon from 'common/Icon/Icon';
import {StrongText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import styles from './styles';
import {ICONS_BY_TURN} from './turnIcons';

/** The plate under a sign that names the turn. */
const TurnPlate = ({turn, labelTestID, fontSize}) => (
  <View
    style={[
      styles.turnPlate,
      {paddingHorizontal: fontSize / 2, borderRadius: fontSize / 2},
    ]}>
    <Icon
      name={ICONS_BY_TURN[turn]}
      size={Math.round(fontSize * 1.25)}
      color={Colors.white}
    />
    <StrongText testID={labelTestID} style={[styles.turnLabel, {fontSize}]}>
      {TURN_INSTRUCTIONS[turn]}
    </StrongText>
  </View>
);

export default TurnPlate;
