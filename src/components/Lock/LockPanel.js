import Notice from 'common/Notice/Notice';
import PinForm from 'common/PinForm/PinForm';
import BrandPanel from 'common/SplitScreen/BrandPanel';
import SplitScreen from 'common/SplitScreen/SplitScreen';
import {TitleText} from 'common/Text/Text';
import useBackButton from 'hooks/useBackButton';

const LockPanel = ({isSessionInterrupted = false, onUnlock}) => {
  useBackButton();
  return (
    <SplitScreen illustration={<BrandPanel />}>
      <TitleText>Locked</TitleText>
      {isSessionInterrupted && (
        <Notice
          tone="warning"
          message="Session interrupted. A new session is required."
        />
      )}
      <PinForm
        message="Enter the supervisor PIN to continue."
        onVerified={onUnlock}
        onRecovered={onUnlock}
      />
    </SplitScreen>
  );
};

export default LockPanel;
