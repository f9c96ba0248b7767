import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {showToast} from 'common/Toast/ToastHost';
import useForm from 'hooks/useForm';
import useDiscardGuard from 'hooks/useDiscardGuard';
import useServices from 'hooks/useServices';
import useUuid from 'hooks/useUuid';

/** Edits participant, or creates one if it is undefined, and goes back after saving. */
const useParticipantForm = participant => {
  const {repository} = useServices();
  const navigation = useNavigation();
  const newParticipantId = useUuid();
  const [isSaved, setIsSaved] = useState(false);

  const storedValues = {
    code: participant?.code ?? '',
    studyLabel: participant?.studyLabel ?? '',
    note: participant?.note ?? '',
  };
  const form = useForm(storedValues, async values => {
    if (participant) {
      await repository.updateParticipant({id: participant.id, ...values});
    } else {
      await repository.createParticipant({id: newParticipantId, ...values});
    }
    showToast('Participant saved');
    setIsSaved(true);
  });

  useDiscardGuard(form.hasChanges && !isSaved);

  // Going back waits for the render in which the discard guard is off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return form;
};

export default useParticipantForm;
