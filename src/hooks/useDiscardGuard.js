import {useNavigation, usePreventRemove} from '@react-navigation/native';
import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import useDialog from './useDialog';

/** Asks before navigation removes a screen that has unsaved input. */
const useDiscardGuard = hasUnsavedInput => {
  const navigation = useNavigation();
  const {openDialog, closeDialog} = useDialog();

  usePreventRemove(hasUnsavedInput, ({data}) =>
    openDialog(
      <ConfirmDialog
        isDestructive
        title="Discard your changes?"
        message="What you typed has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(data.action)}
        onDismiss={closeDialog}
      />,
    ),
  );
};

export default useDiscardGuard;
