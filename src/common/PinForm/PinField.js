import TextField from 'common/TextField/TextField';

const PinField = props => (
  <TextField
    secureTextEntry
    inputMode="numeric"
    importantForAutofill="no"
    {...props}
  />
);

export default PinField;
