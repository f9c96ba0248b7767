import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Fonts from 'theme/Fonts';

const base = {maxWidth: '100%', color: Colors.text, includeFontPadding: false};
const regular = {...base, fontFamily: Fonts.regular};
const semiBold = {...base, fontFamily: Fonts.semiBold};

export default StyleSheet.create({
  title: {...semiBold, fontSize: 28},
  heading: {...semiBold, fontSize: 18},
  body: {...regular, fontSize: 16},
  strong: {...semiBold, fontSize: 16},
  label: {...semiBold, fontSize: 14},
  caption: {...regular, fontSize: 14, color: Colors.textSecondary},
  participantTitle: {fontSize: 36},
  participantBody: {fontSize: 24},
  compactParticipantBody: {fontSize: 18},
});
