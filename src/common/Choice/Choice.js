import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {BodyText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import Colors from 'theme/Colors';

/** role is 'checkbox' or 'radio'. */
const Choice = ({role, label, isChecked, onPress}) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isChecked}
    onPress={onPress}
    style={styles.choice}>
    <View
      style={[
        styles.indicator,
        role === 'radio' && styles.radio,
        isChecked && styles.checked,
      ]}>
      {isChecked && <Icon name="check" size={18} color={Colors.white} />}
    </View>
    <BodyText style={styles.label}>{label}</BodyText>
  </Touchable>
);

const styles = StyleSheet.create({
  choice: {flexDirection: 'row', alignItems: 'center', gap: 12},
  indicator: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: Colors.inputBorder,
    borderRadius: 6,
  },
  radio: {borderRadius: 14},
  checked: {
    borderColor: Colors.accentStrong,
    backgroundColor: Colors.accentStrong,
  },
  label: {flex: 1},
});

export default Choice;
