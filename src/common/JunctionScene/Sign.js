import {View} from 'react-native';
import {StrongText} from 'common/Text/Text';
import styles from './styles';

/** The board that shows a picture and its label. */
const Sign = ({label, labelTestID, fontSize, minWidth, children}) => (
  <View
    style={[
      styles.sign,
      {
        minWidth,
        paddingTop: fontSize / 2,
        paddingBottom: fontSize / 6,
        paddingHorizontal: fontSize / 2,
        borderWidth: Math.round(fontSize / 6),
        borderRadius: fontSize * 0.8,
      },
    ]}>
    {children}
    <StrongText testID={labelTestID} style={[styles.label, {fontSize}]}>
      {label}
    </StrongText>
  </View>
);

export default Sign;
