import Colors from 'theme/Colors';
import Icon from './Icon';

export const DISCLOSURE_ICON_SIZE = 20;

/** Marks a row that opens another screen. */
const DisclosureIcon = () => (
  <Icon
    name="chevron_right"
    size={DISCLOSURE_ICON_SIZE}
    color={Colors.textSecondary}
  />
);

export default DisclosureIcon;
