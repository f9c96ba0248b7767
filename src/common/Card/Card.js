import {StyleSheet, View} from 'react-native';
import {HeadingText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

const Card = ({title, style, children, ...viewProps}) => (
  <View {...viewProps} style={[styles.card, style]}>
    {title && <HeadingText>{title}</HeadingText>}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: Metrics.gap,
    padding: Metrics.cardPadding,
    borderRadius: Metrics.radius,
    backgroundColor: Colors.white,
    boxShadow: `0 1px 3px ${Colors.shadow}`,
  },
});

export default Card;
