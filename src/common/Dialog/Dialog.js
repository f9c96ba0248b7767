import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ScrollArea from 'common/ScrollArea/ScrollArea';
import {BodyText, HeadingText} from 'common/Text/Text';
import useBackButton from 'hooks/useBackButton';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/**
 * A dialog drawn as an ordinary View. A native Modal would appear above the
 * lock screen, and on Android it would emit the event that pauses a session.
 *
 * It has no onAccessibilityEscape, which would dismiss it while its action still runs.
 */
const Dialog = ({title, message, onDismiss, children}) => {
  const {isCompact} = useLayout();
  useBackButton({onBack: onDismiss});
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <ScrollArea contentContainerStyle={styles.scrollContent}>
        <View
          role="dialog"
          aria-modal

          style={[styles.dialog, isCompact && styles.compactDialog]}>
          <HeadingText style={!isCompact && styles.title}>{title}</HeadingText>
          {message && <BodyText>{message}</BodyText>}
          {children}
        </View>
      </ScrollArea>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  backdrop: {backgroundColor: Colors.backdrop},
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Metrics.gap,
  },
  dialog: {
    width: '100%',
    maxWidth: 500,
    gap: Metrics.gap,
    padding: 24,
    borderRadius: Metrics.largeRadius,
    backgroundColor: Colors.white,
  },
  compactDialog: {gap: 12, padding: Metrics.gap},
  title: {fontSize: 22},
});

export default Dialog;
