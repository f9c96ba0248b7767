import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';

export default StyleSheet.create({
  container: {flex: 1, backgroundColor: Colors.page},
  // A thumb that comes to rest before a prompt must target a view that stays
  // mounted, because Android sends the later fingers to the same view.
  nonInteractive: {flex: 1, pointerEvents: 'none'},
  exitCorner: {position: 'absolute', top: 0, right: 0},
});
