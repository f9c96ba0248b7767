import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {BodyText, HeadingText} from 'common/Text/Text';
import useBackButton from 'hooks/useBackButton';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/**
 * A dialog drawn as an ordinary View. A native Modal would appear above the
 * lock screen, and on Android it would emit the event that pauses a session.
 */
const Dialog = ({title, message, onDismiss, children}) => {
  useBackButton({onBack: onDismiss});
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        <View
          role="dialog"
          aria-modal

          style={styles.dialog}>
          <HeadingText style={styles.title}>{title}</HeadingText>
          {message && <BodyText>{message}</BodyText>}
          {children}
        </View>
      </ScrollView>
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
  title: {fontSize: 22},
});

export default Dialog;
