import {useState} from 'react';
import Choice from 'common/Choice/Choice';
import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import useAccess from 'hooks/useAccess';
import useDeletion from 'hooks/useDeletion';
import useServices from 'hooks/useServices';

/** The checkbox keeps a repeated tap on the preceding PIN dialog from confirming this one. */
const EraseDialog = ({onDismiss}) => {
  const {repository} = useServices();
  const {eraseAllData} = useDeletion();
  const {enterSetupMode} = useAccess();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const eraseTablet = async () => {
    try {
      await eraseAllData();
    } finally {
      // A commit can take effect and still time out.
      if (!(await repository.getSettings())) {
        enterSetupMode();
      }
    }
  };

  return (
    <ConfirmDialog
      isDestructive
      title="Erase everything for good?"
      message="Anything that you have not exported or backed up will be lost."
      confirmLabel="Erase everything"
      isConfirmDisabled={!isAcknowledged}
      onConfirm={eraseTablet}
      onDismiss={onDismiss}>
      <Choice
        role="checkbox"
        label="I understand that this cannot be undone"
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </ConfirmDialog>
  );
};

export default EraseDialog;
