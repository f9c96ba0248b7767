import {useState} from 'react';
import Button from 'common/Button/Button';
import Choice from 'common/Choice/Choice';
import DisclaimerText from 'common/DisclaimerText/DisclaimerText';
import PhoneNotice from 'common/Notice/PhoneNotice';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';
import NewPinFields from 'common/PinForm/NewPinFields';
import useNewPin from 'common/PinForm/useNewPin';
import RecoveryCode, {
  useNewRecoveryCode,
} from 'common/RecoveryCode/RecoveryCode';
import BrandPanel from 'common/SplitScreen/BrandPanel';
import SplitScreen from 'common/SplitScreen/SplitScreen';
import {HeadingText, TitleText} from 'common/Text/Text';
import useAccess from 'hooks/useAccess';
import useAction from 'hooks/useAction';
import useServices from 'hooks/useServices';

const Disclaimer = () => {
  const {authenticator} = useServices();
  const {enterSupervisorMode} = useAccess();
  const [isAccepted, setIsAccepted] = useState(false);
  const newPin = useNewPin();
  const recoveryCode = useNewRecoveryCode();

  const {runAction, isBusy, error} = useAction(async () => {
    await authenticator.setUpTablet({pin: newPin.pin, recoveryCode});
    enterSupervisorMode();
  });

  return (
    <SplitScreen illustration={<BrandPanel />}>
      <TitleText>Before you start</TitleText>
      <PhoneNotice />
      <DisclaimerText />
      <Choice
        role="checkbox"
        label="I have read and understood this notice"
        isChecked={isAccepted}
        onPress={() => setIsAccepted(!isAccepted)}
      />
      <HeadingText>Choose a supervisor PIN</HeadingText>
      <NewPinFields newPin={newPin} />
      <RecoveryCode code={recoveryCode} />
      <SaveErrorNotice error={error} />
      <Button
        label="Continue"
        isDisabled={!isAccepted || !newPin.isConfirmed}
        isBusy={isBusy}
        onPress={runAction}
      />
    </SplitScreen>
  );
};

export default Disclaimer;
