import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import styles from './styles';

const IconButton = ({label, icon, color, isOutlined = false, onPress}) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    style={[styles.iconButton, isOutlined && styles.outlinedIconButton]}>
    <Icon name={icon} size={20} color={color} />
  </Touchable>
);

export default IconButton;
