import Button from 'common/Button/Button';
import MessageScreen from 'common/MessageScreen/MessageScreen';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';
import useAccess from 'hooks/useAccess';
import useAction from 'hooks/useAction';
import useServices from 'hooks/useServices';
import useUuid from 'hooks/useUuid';

const Handover = ({onSessionSaved}) => {
  const {repository} = useServices();
  const {plan} = useAccess();
  const sessionId = useUuid();
  const {runAction, isBusy, error} = useAction(async () =>
    onSessionSaved(await repository.saveSession({id: sessionId, ...plan})),
  );
  const sessionName =
    plan.kind === 'training' ? `Training ${plan.trainingIndex}` : 'Evaluation';

  return (
    <MessageScreen
      icon="tablet"
      title="Hand the tablet to the participant"
      message={`${plan.participantCode} · ${sessionName}`}
      supervisorNote="Supervisor: to leave, press and hold the top right corner, then enter the PIN.">
      <SaveErrorNotice error={error} />
      <Button isLarge label="Begin" isBusy={isBusy} onPress={runAction} />
    </MessageScreen>
  );
};

export default Handover;
