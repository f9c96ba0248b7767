import {useState} from 'react';
import {View} from 'react-native';
import {INVALID_REASON_LABELS} from 'assessment/session';
import Choice from 'common/Choice/Choice';
import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import useServices from 'hooks/useServices';

const InvalidReasonDialog = ({session, onDismiss}) => {
  const {repository} = useServices();
  const [selectedReason, setSelectedReason] = useState(null);

  return (
    <ConfirmDialog
      title="Why is this evaluation invalid?"
      message="It stays in the list and the exports, and leaves the charts."
      confirmLabel="Mark invalid"
      isConfirmDisabled={selectedReason === null}
      onConfirm={() => repository.saveInvalidReason(session.id, selectedReason)}
      onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(INVALID_REASON_LABELS).map(([reason, label]) => (
          <Choice
            key={reason}
            role="radio"
            label={label}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
};

export default InvalidReasonDialog;
