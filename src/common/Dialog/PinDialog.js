import PinForm from 'common/PinForm/PinForm';
import Dialog from './Dialog';

const PinDialog = ({title, message, isDestructive, onVerified, onDismiss}) => (
  <Dialog title={title} onDismiss={onDismiss}>
    <PinForm
      autoFocus
      message={message}
      isDestructive={isDestructive}
      onVerified={onVerified}
      onCancel={onDismiss}
    />
  </Dialog>
);

export default PinDialog;
