import {StyleSheet} from 'react-native';
import ScrollArea from 'common/ScrollArea/ScrollArea';
import Metrics from 'theme/Metrics';
import usePagePadding from './usePagePadding';

/** The scrolling content area of a supervisor screen. */
const Page = ({children}) => {
  const padding = usePagePadding();
  return (
    <ScrollArea
      style={styles.page}
      contentContainerStyle={[styles.content, padding]}>
      {children}
    </ScrollArea>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1, gap: Metrics.gap},
});

export default Page;
