import {ActivityIndicator} from 'react-native';
import Icon from 'common/Icon/Icon';
import {ParticipantText, StrongText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import styles, {VARIANT_COLORS} from './styles';

/** variant is 'primary', 'secondary' or 'danger'. isLarge is for participant screens. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) => {
  const {color, ...surfaceColors} =
    VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  const Label = isLarge ? ParticipantText : StrongText;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.largeButton,
        surfaceColors,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Label style={[styles.label, {color}]}>{label}</Label>
    </Touchable>
  );
};

export default Button;
