import {useWindowDimensions, View} from 'react-native';
import {getLandmark} from 'assessment/landmarks';
import Icon from 'common/Icon/Icon';
import useLayout from 'hooks/useLayout';
import Sign from './Sign';
import styles from './styles';
import TurnPlate from './TurnPlate';

// The picture's size as a fraction of the window's shorter side.
const PICTURE_SIZE_FRACTION = 0.21;

/**
 * The landmark and the turn label, above the vanishing point. Sizes follow the
 * window, so they are final in the first commit and equal in study and recall.
 */
const LandmarkSign = ({landmarkId, turn}) => {
  const {width, height} = useWindowDimensions();
  const {isCompact} = useLayout();
  const {label, iconKey} = getLandmark(landmarkId);
  const pictureSize = Math.round(
    Math.min(width, height) * PICTURE_SIZE_FRACTION,
  );
  const minFontSize = isCompact ? 18 : 24;
  const fontSize = Math.max(Math.round(pictureSize / 5), minFontSize);

  return (
    <View style={styles.signColumn}>
      <View style={styles.signSpacer} />
      <Sign
        label={label}
        labelTestID="landmark-label"
        fontSize={fontSize}
        minWidth={pictureSize * 1.6}>
        <Icon name={iconKey} size={pictureSize} />
      </Sign>
      <View style={[styles.turnSlot, {maxHeight: fontSize * 3.8}]}>
        {turn && (
          <TurnPlate turn={turn} labelTestID="turn-label" fontSize={fontSize} />
        )}
      </View>
    </View>
  );
};

export default LandmarkSign;
