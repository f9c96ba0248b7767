import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';
import {HORIZON_FRACTION} from './projection';

const topAligned = {position: 'absolute', top: 0, left: 0, right: 0};

export default StyleSheet.create({
  scene: {
    flex: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: Colors.infoSurface,
  },
  // The centre of this view, about which it scales, is the vanishing point.
  picturePlane: {...topAligned, height: `${200 * HORIZON_FRACTION}%`},
  layer: {position: 'absolute', top: '50%', left: '50%'},
  // The sign is centred between the top edge and the horizon, up to a maximum
  // distance from the horizon. If it does not fit, it overflows downwards.
  signColumn: {
    ...topAligned,
    alignItems: 'center',
    height: `${100 * HORIZON_FRACTION}%`,
    paddingTop: Metrics.smallGap,
  },
  signSpacer: {flexGrow: 1},
  sign: {
    alignItems: 'center',
    borderColor: Colors.navy,
    backgroundColor: Colors.white,
  },
  label: {color: Colors.navy},
  turnSlot: {flexGrow: 1, alignSelf: 'stretch', alignItems: 'center'},
  // Absolute, so that showing the turn does not move the landmark.
  turnPlate: {
    position: 'absolute',
    top: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Metrics.smallGap,
    paddingVertical: 2,
    backgroundColor: Colors.navy,
  },
  turnLabel: {color: Colors.white},
});
