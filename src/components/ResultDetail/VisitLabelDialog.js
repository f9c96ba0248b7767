import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Dialog from 'common/Dialog/Dialog';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';
import TextField from 'common/TextField/TextField';
import useForm from 'hooks/useForm';
import useServices from 'hooks/useServices';

const VisitLabelDialog = ({session, onDismiss}) => {
  const {repository} = useServices();
  const form = useForm(
    {visitLabel: session.visitLabel ?? ''},
    async ({visitLabel}) => {
      await repository.saveVisitLabel(session.id, visitLabel);
      onDismiss();
    },
  );

  return (
    <Dialog title="Label this visit" onDismiss={onDismiss}>
      <TextField
        autoFocus
        label="Visit label"
        hint="For example, Month 6. Leave it empty for no label."
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('visitLabel')}
      />
      <SaveErrorNotice error={form.error} />
      <ButtonRow>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={form.isBusy}
          onPress={onDismiss}
        />
        <Button label="Save" isBusy={form.isBusy} onPress={form.submitForm} />
      </ButtonRow>
    </Dialog>
  );
};

export default VisitLabelDialog;
