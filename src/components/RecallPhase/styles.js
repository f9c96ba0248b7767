import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export default StyleSheet.create({
  container: {flex: 1},
  message: {textAlign: 'center'},
  turnButtons: {flexDirection: 'row'},
  turnButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    height: 120,
    borderRadius: 20,
    backgroundColor: Colors.navy,
  },
  compactTurnButton: {height: 64},
  // A button is disabled while still pressed, and must not consume the release event.
  disabledTurnButton: {pointerEvents: 'none'},
  turnLabel: {color: Colors.white, userSelect: 'none'},
  wideTurnLabel: {fontSize: 32},
  sceneOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mark: {
    padding: Metrics.cardPadding,
    borderWidth: 6,
    borderColor: Colors.white,
    borderRadius: 100,
  },
  reminderButton: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Metrics.smallGap,
    paddingHorizontal: Metrics.gap,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: Colors.navy,
    borderRadius: Metrics.largeRadius,
    backgroundColor: Colors.white,
  },
});
