import {useEffect, useRef, useState} from 'react';
import useAction from './useAction';

/**
 * Holds the text of a form, starting from storedValues. submitForm calls
 * saveValues(values). The text is kept if it rejects.
 */
const useForm = (storedValues, saveValues) => {
  const [values, setValues] = useState(storedValues);
  const [savedValues, setSavedValues] = useState(storedValues);
  const {runAction, isBusy, error, fieldErrors} = useAction(async () => {
    await saveValues(values);
    setSavedValues(values);
  });

  // Focus scrolls the field into view, so its error is seen on a small screen.
  const inputsByNameRef = useRef({});
  useEffect(() => {
    const [firstInvalidName] = Object.keys(fieldErrors);
    inputsByNameRef.current[firstInvalidName]?.focus();
  }, [fieldErrors]);

  return {
    submitForm: runAction,
    isBusy,
    error,
    hasChanges: Object.keys(values).some(
      name => values[name] !== savedValues[name],
    ),
    getFieldProps: name => ({
      ref: input => {
        inputsByNameRef.current[name] = input;
      },
      value: values[name],
      error: fieldErrors[name],
      onChangeText: text => setValues(current => ({...current, [name]: text})),
    }),
  };
};

export default useForm;
