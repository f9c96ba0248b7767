import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {TURN_LABELS, TURNS} from 'assessment/turns';
import Icon from 'common/Icon/Icon';
import {ICONS_BY_TURN} from 'common/JunctionScene/turnIcons';
import {ParticipantText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import styles from './styles';

const TurnButton = ({turn, isDisabled, turnInput}) => {
  const {isCompact, isNarrow} = useLayout();
  const buttonRef = useRef(null);

  useLayoutEffect(() => {
    buttonRef.current.measure((x, y, width, height, left, top) =>
      turnInput.setButtonBounds(turn, {left, top, width, height}),
    );
  });

  return (
    <Touchable
      ref={buttonRef}
      aria-label={TURN_LABELS[turn]}
      android_disableSound
      isDisabled={isDisabled}
      onAccessibilityTap={() => turnInput.activateButton(turn)}
      onPress={event => turnInput.handleButtonPress(turn, event)}
      style={[
        styles.turnButton,
        isCompact && styles.compactTurnButton,
        isDisabled && styles.disabledTurnButton,
      ]}>
      <Icon
        name={ICONS_BY_TURN[turn]}
        size={isNarrow ? 36 : 56}
        color={Colors.white}
      />
      <ParticipantText
        isStrong
        style={[styles.turnLabel, !isNarrow && styles.wideTurnLabel]}>
        {TURN_LABELS[turn]}
      </ParticipantText>
    </Touchable>
  );
};

const TurnButtons = ({isDisabled, turnInput}) => {
  const {pagePadding} = useLayout();
  return (
    <View style={[styles.turnButtons, {gap: pagePadding}]}>
      {TURNS.map(turn => (
        <TurnButton
          key={turn}
          turn={turn}
          isDisabled={isDisabled}
          turnInput={turnInput}
        />
      ))}
    </View>
  );
};

export default TurnButtons;
