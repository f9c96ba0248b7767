import Dialog from 'common/Dialog/Dialog';
import FormActions from 'common/FormActions/FormActions';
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
      <FormActions
        isBusy={form.isBusy}
        error={form.error}
        onSubmit={form.submitForm}
        onCancel={onDismiss}
      />
    </Dialog>
  );
};

export default VisitLabelDialog;
