import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {generateRecoveryCode} from 'auth/recoveryCode';
import {CaptionText, LabelText, StrongText} from 'common/Text/Text';
import useServices from 'hooks/useServices';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** Returns one unsaved recovery code for the life of the component. */
export const useNewRecoveryCode = () => {
  const {random} = useServices();
  const [code] = useState(() => generateRecoveryCode(random));
  return code;
};

const RecoveryCode = ({code}) => (
  <View style={styles.panel}>
    <LabelText>Your new recovery code</LabelText>
    <StrongText testID="recovery-code" style={styles.code}>
      {code}
    </StrongText>
    <CaptionText>
      Write it in the study file now. It cannot be shown later, and is the only
      way to reset a forgotten PIN.
    </CaptionText>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    gap: 4,
    padding: Metrics.gap,
    borderRadius: Metrics.radius,
    backgroundColor: Colors.page,
  },
  code: {color: Colors.navy, fontSize: 20},
});

export default RecoveryCode;
