import {View} from 'react-native';
import {TURN_LABELS, TURNS} from 'assessment/turns';
import PointingHand from 'assets/scenery/examples/pointing_hand.svg';
import Icon from 'common/Icon/Icon';
import {ICONS_BY_TURN} from 'common/JunctionScene/turnIcons';
import Colors from 'theme/Colors';
import ExampleScene, {ExampleSign} from './ExampleScene';
import PictureText from './PictureText';
import styles from './styles';

const SCENE_HEIGHT = 228;
const SCENE_HEIGHT_ABOVE_MESSAGE = 190;

const Hand = ({style}) => (
  <View style={[styles.hand, style]}>
    <PointingHand width={72} height={72} />
  </View>
);

const Mark = ({icon, backgroundColor}) => (
  <View style={[styles.mark, {backgroundColor}]}>
    <Icon name={icon} size={64} color={Colors.white} />
  </View>
);

const Reminder = ({reminder}) => (
  <View style={[styles.reminder, reminder === 'pressed' && styles.pressed]}>
    {reminder === 'removed' ? (
      <Icon name="cross" color={Colors.danger} />
    ) : (
      <Icon name="lightbulb" />
    )}
    <PictureText style={reminder === 'removed' && styles.removedText}>
      Reminder
    </PictureText>
    {reminder === 'pressed' && <Hand style={styles.reminderHand} />}
  </View>
);

const TurnButton = ({turn, isPressed}) => (
  <View style={[styles.turnButton, isPressed && styles.pressed]}>
    <Icon name={ICONS_BY_TURN[turn]} color={Colors.white} />
    <PictureText style={styles.lightText}>{TURN_LABELS[turn]}</PictureText>
    {isPressed && <Hand />}
  </View>
);

/**
 * A small recall screen. reminder is 'available', 'pressed' or 'removed', and
 * feedback is 'marks' or 'retry'. Both are optional.
 */
const RecallPicture = ({exampleId, turn, reminder, feedback}) => {
  const isRetry = feedback === 'retry';
  const pressedTurn = isRetry ? null : turn;
  return (
    <>
      <ExampleScene
        height={isRetry ? SCENE_HEIGHT_ABOVE_MESSAGE : SCENE_HEIGHT}>
        {feedback === 'marks' ? (
          <View style={styles.marks}>
            <Mark icon="check" backgroundColor={Colors.success} />
            <Mark icon="cross" backgroundColor={Colors.danger} />
          </View>
        ) : (
          <ExampleSign exampleId={exampleId} />
        )}
        {reminder && <Reminder reminder={reminder} />}
      </ExampleScene>
      <View style={styles.controls}>
        {isRetry && (
          <PictureText style={styles.message}>Please choose again.</PictureText>
        )}
        <View style={styles.turnButtons}>
          {TURNS.map(buttonTurn => (
            <TurnButton
              key={buttonTurn}
              turn={buttonTurn}
              isPressed={buttonTurn === pressedTurn}
            />
          ))}
        </View>
      </View>
    </>
  );
};

export default RecallPicture;
