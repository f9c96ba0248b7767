import Button from 'common/Button/Button';
import SplitScreen from 'common/SplitScreen/SplitScreen';
import {ParticipantText, ParticipantTitleText} from 'common/Text/Text';
import {getContent} from './content';
import Illustration from './Illustration';

const Instructions = ({session, onContinue}) => {
  const {title, paragraphs, note, turn, panels} = getContent(session);
  return (
    <SplitScreen
      illustration={<Illustration panels={panels} turn={turn} />}
      footer={<Button isLarge label="Continue" onPress={onContinue} />}>
      <ParticipantTitleText>{title}</ParticipantTitleText>
      {paragraphs.map(paragraph => (
        <ParticipantText key={paragraph}>{paragraph}</ParticipantText>
      ))}
      <ParticipantText isStrong>{note}</ParticipantText>
    </SplitScreen>
  );
};

export default Instructions;
