import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ScrollArea from 'common/ScrollArea/ScrollArea';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** An illustration beside a white pane in which children scroll above footer. */
const SplitScreen = ({illustration, overflowHint, footer, children}) => {
  const {isCompact, isNarrow, isPortrait, isShort} = useLayout();
  const padding = isCompact || isShort ? 16 : 32;
  return (
    <View style={[styles.screen, !isPortrait && styles.landscape]}>
      <View
        style={
          isCompact || isNarrow || isPortrait
            ? styles.smallIllustration
            : styles.illustration
        }>
        {illustration}
      </View>
      <SafeAreaView
        edges={isPortrait ? ['bottom'] : ['top', 'right', 'bottom']}
        style={styles.pane}>
        <ScrollArea
          overflowHint={overflowHint}
          contentContainerStyle={[styles.content, {padding}]}>
          {children}
        </ScrollArea>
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
  footer: {
    paddingTop: Metrics.gap,
    borderTopWidth: 1,
    borderTopColor: Colors.divider,
  },
});

export default SplitScreen;
