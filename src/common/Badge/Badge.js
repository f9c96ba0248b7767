import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {LabelText} from 'common/Text/Text';
import Metrics from 'theme/Metrics';
import Tones from 'theme/Tones';

const Badge = ({label, tone, icon, accessibilityLabel}) => {
  const {color, backgroundColor} = Tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <LabelText
        aria-label={accessibilityLabel}
        style={[styles.label, {color}]}>
        {label}
      </LabelText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: Metrics.radius,
  },
  label: {flexShrink: 1, fontSize: 13},
});

export default Badge;
