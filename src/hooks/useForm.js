import {useEffect, useRef, useState} from 'react';
import useAction from './useAction';

/**
 * Holds the edits to storedValues, which is text by field name. submitForm calls
 * saveValues(values), and keeps the edits if that rejects.
 */
const useForm = (storedValues, saveValues) => {
  const [edits, setEdits] = useState({});
  const values = {...storedValues, ...edits};
  const {runAction, isBusy, error, fieldErrors} = useAction(() =>
    saveValues(values),
  );

  // Focus scrolls the field into view, so its error is seen on a small screen.
  const inputsByNameRef = useRef({});
  useEffect(() => {
    const [firstInvalidName] = Object.keys(fieldErrors);
    inputsByNameRef.current[firstInvalidName]?.focus();
  }, [fieldErrors]);

  return {
    values,
    submitForm: runAction,
    clearEdits: () => setEdits({}),
    isBusy,
    error,
    hasChanges: Object.keys(edits).some(
      name => edits[name] !== storedValues[name],
    ),
    getFieldProps: name => ({
      ref: input => {
        inputsByNameRef.current[name] = input;
      },
      value: values[name],
      error: fieldErrors[name],
      onChangeText: text => setEdits(current => ({...current, [name]: text})),
    }),
  };
};

export default useForm;
