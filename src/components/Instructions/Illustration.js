import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import useLayout from 'hooks/useLayout';
import useMeasuredSize from 'hooks/useMeasuredSize';
import PictureText from './PictureText';
import RecallPicture from './RecallPicture';
import RoutePicture from './RoutePicture';
import StudyPicture from './StudyPicture';
import styles, {PANEL_HEIGHT, PANEL_WIDTH} from './styles';

const PICTURES_BY_KIND = {
  study: StudyPicture,
  recall: RecallPicture,
  route: RoutePicture,
};

const Panel = ({kind, caption, ...pictureProps}) => {
  const Picture = PICTURES_BY_KIND[kind];
  return (
    <View style={styles.panel}>
      <PictureText style={styles.caption}>{caption}</PictureText>
      <View style={styles.picture}>
        <Picture {...pictureProps} />
      </View>
    </View>
  );
};

/**
 * Captioned pictures of a fixed size, scaled to fit. They repeat the text beside
 * them, so they are hidden from screen readers.
 */
const Illustration = ({panels, turn}) => {
  const {isPortrait, pagePadding} = useLayout();
  const {width, height, onLayout} = useMeasuredSize();
  const size = {
    width: PANEL_WIDTH * (isPortrait ? panels.length : 1),
    height: PANEL_HEIGHT * (isPortrait ? 1 : panels.length),
  };
  const scale = Math.min(width / size.width, height / size.height);

  return (
    <SafeAreaView edges={['top', 'left']} style={styles.illustration}>
      <View
        aria-hidden
        testID="instructions-illustration"
        onLayout={onLayout}
        style={[styles.panelArea, {marginBottom: pagePadding}]}>
        {scale > 0 && (
          <View
            style={[size, isPortrait && styles.row, {transform: [{scale}]}]}>
            {panels.map(panel => (
              <Panel key={panel.caption} turn={turn} {...panel} />
            ))}
          </View>
        )}
      </View>
    </SafeAreaView>
  );
};

export default Illustration;
