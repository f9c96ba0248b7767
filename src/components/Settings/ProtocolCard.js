import Card from 'common/Card/Card';
import FormActions from 'common/FormActions/FormActions';
import {BodyText} from 'common/Text/Text';
import TextField from 'common/TextField/TextField';
import {showToast} from 'common/Toast/ToastHost';
import useDiscardGuard from 'hooks/useDiscardGuard';
import useForm from 'hooks/useForm';
import useServices from 'hooks/useServices';
import {formatProtocolText, parseProtocolText} from './protocolText';

const ProtocolCard = ({settings, reloadSettings}) => {
  const {repository} = useServices();
  const form = useForm(formatProtocolText(settings), async values => {
    await repository.saveSettings(parseProtocolText(values));
    await reloadSettings();
    form.clearEdits();
    showToast('Settings saved');
  });
  useDiscardGuard(form.hasChanges);

  return (
    <Card title="Protocol">
      <BodyText>
        Changes apply to new sessions. Each session keeps the settings it began
        with.
      </BodyText>
      <TextField
        label="Study time per junction (seconds)"
        hint="1 to 15 seconds."
        inputMode="decimal"
        {...form.getFieldProps('studyMsPerJunction')}
      />
      <TextField
        label="Response timeout (seconds)"
        hint="3 to 60 seconds."
        inputMode="decimal"
        {...form.getFieldProps('responseTimeoutMs')}
      />
      <TextField
        label="Retry cap (attempts)"
        hint="1 to 5 attempts at a junction, counting the first."
        inputMode="numeric"
        {...form.getFieldProps('retryCap')}
      />
      <FormActions
        isBusy={form.isBusy}
        error={form.error}
        onSubmit={form.submitForm}
      />
    </Card>
  );
};

export default ProtocolCard;
