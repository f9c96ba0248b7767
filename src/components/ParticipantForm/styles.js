import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  card: {maxWidth: 760},
});
