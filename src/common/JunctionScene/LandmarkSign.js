import {useWindowDimensions, View} from 'react-native';
import {getLandmark} from 'assessment/landmarks';
import Icon from 'common/Icon/Icon';
import useLayout from 'hooks/useLayout';
import Sign from './Sign';
import styles from './styles';
import TurnPlate from './TurnPlate';

/**
 * The landmark and the turn label, above the vanishing point. Sizes follow the
 * window, so they are final in the first commit and equal in study and recall.
 */
const LandmarkSign = ({landmarkId, turn}) => {
  const {width, height} = useWindowDimensions();
  const {isCompact} = useLayout();
  const {label, iconKey} = getLandmark(landmarkId);
  const pictureSize = Math.round(Math.min(width, height) * 0.21);
  const fontSize = Math.max(Math.round(pictureSize / 5), isCompact ? 18 : 24);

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
