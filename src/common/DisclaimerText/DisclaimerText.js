import {BodyText} from 'common/Text/Text';

const DisclaimerText = () => (
  <BodyText>
    TenTurns is for research use only. It does not diagnose any condition. A
    qualified researcher or healthcare professional must supervise its use.
  </BodyText>
);

export default DisclaimerText;
