import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {BodyText} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import Metrics from 'theme/Metrics';
import Tones from 'theme/Tones';

const Notice = ({message, tone = 'info', action}) => {
  const {color, backgroundColor, icon} = Tones[tone];
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon} size={20} color={color} />
      <BodyText
        role={isAlert ? 'alert' : undefined}
        style={[styles.message, {color}]}>
        {message}
      </BodyText>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: Metrics.gap,
    paddingVertical: 12,
    borderRadius: Metrics.radius,
  },
  message: {flexGrow: 1, flexShrink: 1},
});

export default Notice;
