import Button from 'common/Button/Button';
import JunctionScene from 'common/JunctionScene/JunctionScene';
import SplitScreen from 'common/SplitScreen/SplitScreen';
import {ParticipantText, ParticipantTitleText} from 'common/Text/Text';

const Instructions = ({session, onContinue}) => (
  <SplitScreen
    illustration={<JunctionScene turn="left" />}
    footer={<Button isLarge label="Continue" onPress={onContinue} />}>
    <ParticipantTitleText>Remember the way</ParticipantTitleText>
    <ParticipantText>{`Watch a walk through ${session.junctionCount} junctions. Each has a picture, and an arrow shows the way.`}</ParticipantText>
    <ParticipantText>
      Then you see each picture again. Tap the way you went.
    </ParticipantText>
  </SplitScreen>
);

export default Instructions;
