import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Fonts from 'theme/Fonts';
import Metrics from 'theme/Metrics';

export const VARIANT_COLORS = {
  primary: {
    color: Colors.white,
    backgroundColor: Colors.accentStrong,
    borderColor: Colors.accentStrong,
  },
  secondary: {
    color: Colors.text,
    backgroundColor: Colors.white,
    borderColor: Colors.inputBorder,
  },
  danger: {
    color: Colors.danger,
    backgroundColor: Colors.white,
    borderColor: Colors.danger,
  },
  disabled: {
    color: Colors.textDisabled,
    backgroundColor: Colors.disabled,
    borderColor: Colors.disabled,
  },
};

export default StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Metrics.smallGap,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: Metrics.radius,
  },
  largeButton: {minWidth: 260, paddingHorizontal: 32, paddingVertical: 14},
  label: {flexShrink: 1, fontFamily: Fonts.semiBold, textAlign: 'center'},
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Metrics.radius,
  },
  outlinedIconButton: {
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    backgroundColor: Colors.white,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 12,
    maxWidth: '100%',
  },
});
