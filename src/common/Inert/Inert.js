import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';

const InertContext = createContext(false);

/** Controls read this, because a hardware keyboard can focus a covered view. */
export const useIsInert = () => useContext(InertContext);

/** While isInert, children keep their state but take no input and are hidden from accessibility. */
const Inert = ({isInert, children}) => {
  const isAncestorInert = useIsInert();
  return (
    <InertContext value={isInert || isAncestorInert}>
      <View
        aria-hidden={isInert}
        collapsable={false}
        style={[styles.container, isInert && styles.inert]}>
        {children}
      </View>
    </InertContext>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  inert: {pointerEvents: 'none'},
});

export default Inert;
