import {ScrollView, StyleSheet} from 'react-native';
import useLayout from 'hooks/useLayout';
import Metrics from 'theme/Metrics';

/** The scrolling content area of a supervisor screen. */
const Page = ({children}) => {
  const {pagePadding} = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={[styles.content, {padding: pagePadding}]}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1, gap: Metrics.gap},
});

export default Page;
