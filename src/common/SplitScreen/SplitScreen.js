import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** An illustration beside a white pane in which children scroll above footer. */
const SplitScreen = ({illustration, footer, children}) => {
  const {isCompact, isPortrait} = useLayout();
  const padding = isCompact ? 16 : 32;
  return (
    <View style={[styles.screen, !isPortrait && styles.landscape]}>
      <View
        style={
          isCompact || isPortrait
            ? styles.smallIllustration
            : styles.illustration
        }>
        {illustration}
      </View>
      <SafeAreaView
        edges={isPortrait ? ['bottom'] : ['top', 'right', 'bottom']}
        style={styles.pane}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          contentContainerStyle={[styles.content, {padding}]}>
          {children}
        </ScrollView>
        {footer && <View style={[{padding}, styles.footer]}>{footer}</View>}
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: Colors.white},
  landscape: {flexDirection: 'row'},
  illustration: {flex: 55},
  smallIllustration: {flex: 30},
  pane: {flex: 45},
  content: {flexGrow: 1, justifyContent: 'center', gap: Metrics.gap},
  footer: {paddingTop: Metrics.smallGap},
});

export default SplitScreen;
