import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useIsInert} from 'common/Inert/Inert';
import {CaptionText, LabelText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import Fonts from 'theme/Fonts';
import Metrics from 'theme/Metrics';

/** A labelled input with its error and hint. Other props go to TextInput. */
const TextField = ({label, hint, error, ...inputProps}) => {
  const isInert = useIsInert();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <LabelText aria-hidden>{label}</LabelText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        placeholderTextColor={Colors.textSecondary}
        readOnly={isInert}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error && styles.invalidInput,
        ]}
      />
      {error && (
        <LabelText role="alert" style={styles.error}>
          {error}
        </LabelText>
      )}
      {hint && <CaptionText>{hint}</CaptionText>}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  input: {
    minHeight: Metrics.controlHeight,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Metrics.radius,
    backgroundColor: Colors.white,
    color: Colors.text,
    fontFamily: Fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
  },
  multilineInput: {minHeight: 112, maxHeight: 160, textAlignVertical: 'top'},
  focusedInput: {borderColor: Colors.navy},
  invalidInput: {borderColor: Colors.danger},
  error: {color: Colors.danger},
});

export default TextField;
