import {memo} from 'react';
import {View} from 'react-native';
import icons from 'assets/icons';
import Colors from 'theme/Colors';

/** A decorative SVG from the registry. Adjacent text or a label carries its meaning. */
const Icon = ({name, size = 24, color = Colors.text}) => {
  const SvgComponent = icons[name];
  if (!SvgComponent) {
    throw new Error(`name must be a key of assets/icons, received ${name}`);
  }
  return (
    <View aria-hidden>
      <SvgComponent width={size} height={size} color={color} />
    </View>
  );
};

export default memo(Icon);
