import {createContext, useContext, useMemo, useState} from 'react';
import Inert from 'common/Inert/Inert';

const DialogContext = createContext(null);

/** Draws one dialog above children. openDialog(element) replaces the current one. */
export const DialogProvider = ({children}) => {
  const [dialog, setDialog] = useState(null);
  const value = useMemo(
    () => ({openDialog: setDialog, closeDialog: () => setDialog(null)}),
    [],
  );

  return (
    <DialogContext value={value}>
      <Inert isInert={dialog !== null}>{children}</Inert>
      {dialog}
    </DialogContext>
  );
};

const useDialog = () => useContext(DialogContext);

export default useDialog;
