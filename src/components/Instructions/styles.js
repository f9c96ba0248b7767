import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export const PICTURE_WIDTH = 540;
export const PICTURE_HEIGHT = 304;
export const PANEL_WIDTH = PICTURE_WIDTH + 48;
export const PANEL_HEIGHT = PICTURE_HEIGHT + 76;

const centred = {alignItems: 'center', justifyContent: 'center'};
const centredRow = {...centred, flexDirection: 'row', gap: Metrics.smallGap};
const disc = {
  ...centred,
  borderWidth: 4,
  borderColor: Colors.white,
  borderRadius: 100,
};

export default StyleSheet.create({
  scrollHint: {...centredRow, backgroundColor: Colors.infoSurface},
  illustration: {flex: 1, backgroundColor: Colors.navy},
  panelArea: {...centred, flex: 1, overflow: 'hidden', pointerEvents: 'none'},
  row: {flexDirection: 'row'},
  panel: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Metrics.smallGap,
    width: PANEL_WIDTH,
    height: PANEL_HEIGHT,
  },
  caption: {fontSize: 32, color: Colors.white},
  picture: {
    width: PICTURE_WIDTH,
    height: PICTURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: Metrics.largeRadius,
    backgroundColor: Colors.page,
  },
  pictureText: {flexShrink: 1, fontSize: 20},
  lightText: {color: Colors.white},
  removedText: {textDecorationLine: 'line-through'},
  message: {fontSize: 26, textAlign: 'center'},

  exampleScene: {overflow: 'hidden'},
  exampleContent: {flex: 1, alignItems: 'center', paddingTop: 10},

  controls: {flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 12},
  turnButtons: {flexDirection: 'row', gap: 12},
  turnButton: {
    ...centredRow,
    flex: 1,
    height: 54,
    borderWidth: 4,
    borderColor: Colors.navy,
    borderRadius: Metrics.radius,
    backgroundColor: Colors.navy,
  },
  reminder: {
    ...centredRow,
    position: 'absolute',
    bottom: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: Colors.navy,
    borderRadius: Metrics.radius,
    backgroundColor: Colors.white,
  },
  pressed: {borderWidth: 4, borderColor: Colors.accent},
  hand: {position: 'absolute', top: -62, right: -8},
  reminderHand: {top: -14, right: -60, transform: [{rotate: '90deg'}]},
  marks: {...centredRow, flex: 1, gap: 32},
  mark: {...disc, padding: 12},

  plan: {flexDirection: 'row', flexWrap: 'wrap'},
  planCell: centred,
  junctionNumber: {
    ...disc,
    width: 64,
    height: 64,
    backgroundColor: Colors.navy,
  },
  newJunctionNumber: {backgroundColor: Colors.accentStrong},
});
