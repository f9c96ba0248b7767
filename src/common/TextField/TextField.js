import {useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useIsInert} from 'common/Inert/Inert';
import {useScrollIntoView} from 'common/ScrollArea/ScrollArea';
import {CaptionText, LabelText} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import Fonts from 'theme/Fonts';
import Metrics from 'theme/Metrics';

/** A labelled input with its error and hint. Other props go to TextInput. */
const TextField = ({label, hint, error, ...inputProps}) => {
  const isInert = useIsInert();
  const {isCompact} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const fieldRef = useRef(null);
  const scrollIntoView = useScrollIntoView();
  useAnnouncement(error);

  // The system reveals at most the input, which leaves its error under the keyboard.
  useEffect(() => {
    if (isFocused) {
      scrollIntoView?.(fieldRef.current);
    }
  }, [isFocused, hasError, scrollIntoView]);

  return (
    <View ref={fieldRef} style={styles.field}>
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
          inputProps.multiline && isCompact && styles.compactMultilineInput,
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
  // This fits above a phone's landscape keyboard.
  compactMultilineInput: {maxHeight: 112},
  focusedInput: {borderColor: Colors.navy},
  invalidInput: {borderColor: Colors.danger},
  error: {color: Colors.danger},
});

export default TextField;
