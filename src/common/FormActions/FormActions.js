import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';

/**
 * The error and buttons at the end of a form. children precede the buttons.
 * Cancelling is disabled while isBusy, because the submission would still complete.
 */
const FormActions = ({
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  isDestructive = false,
  isSubmitDisabled = false,
  isBusy,
  error,
  onSubmit,
  onCancel,
  children,
}) => (
  <>
    <SaveErrorNotice error={error} />
    <ButtonRow>
      {children}
      {onCancel && (
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onCancel}
        />
      )}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isSubmitDisabled}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </ButtonRow>
  </>
);

export default FormActions;
