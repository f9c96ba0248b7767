import PinForm from 'common/PinForm/PinForm';
import Dialog from './Dialog';

const PinDialog = ({title, message, isDestructive, onVerified, onDismiss}) => (
  <Dialog title={title} message={message} onDismiss={onDismiss}>
    <PinForm
      autoFocus
      isDestructive={isDestructive}
      onVerified={onVerified}
      onCancel={onDismiss}
    />
  </Dialog>
);

export default PinDialog;
