import {StyleSheet, View} from 'react-native';
import Metrics from 'theme/Metrics';
import PinField from './PinField';

/** The two fields of newPin, which is the result of useNewPin. */
const NewPinFields = ({newPin, autoFocus = false}) => (
  <View style={styles.row}>
    <View style={styles.field}>
      <PinField autoFocus={autoFocus} {...newPin.pinFieldProps} />
    </View>
    <View style={styles.field}>
      <PinField {...newPin.confirmationFieldProps} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: Metrics.gap},
  field: {flex: 1},
});

export default NewPinFields;
