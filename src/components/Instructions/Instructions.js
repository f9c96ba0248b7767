import {View} from 'react-native';
import Button from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import SplitScreen from 'common/SplitScreen/SplitScreen';
import {
  BodyText,
  ParticipantText,
  ParticipantTitleText,
} from 'common/Text/Text';
import {getContent} from './content';
import Illustration from './Illustration';
import styles from './styles';

// Continue stays visible when the text overflows, so the overflow needs its own cue.
const ScrollHint = () => (
  <View aria-hidden style={styles.scrollHint}>
    <Icon name="arrow_up" />
    <BodyText>Swipe up to read more</BodyText>
  </View>
);

const Instructions = ({session, onContinue}) => {
  const {title, paragraphs, note, turn, panels} = getContent(session);
  return (
    <SplitScreen
      illustration={<Illustration panels={panels} turn={turn} />}
      overflowHint={<ScrollHint />}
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
