import {StyleSheet, View} from 'react-native';
import ButtonRow from 'common/Button/ButtonRow';
import IconButton from 'common/Button/IconButton';
import {CaptionText, TitleText} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import Metrics from 'theme/Metrics';

/** children are the screen's action buttons. They wrap below a long title. */
const PageHeader = ({title, subtitle, onBack, children}) => {
  const {isCompact} = useLayout();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {onBack && (
          <IconButton
            isOutlined
            label="Back"
            icon="chevron_left"
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <TitleText style={isCompact && styles.compactTitle}>
            {title}
          </TitleText>
          {subtitle && <CaptionText>{subtitle}</CaptionText>}
        </View>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
  },
  leading: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Metrics.gap,
    maxWidth: '100%',
  },
  titles: {flexShrink: 1},
  compactTitle: {fontSize: 22},
});

export default PageHeader;
