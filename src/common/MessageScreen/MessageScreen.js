import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Icon from 'common/Icon/Icon';
import {
  BodyText,
  ParticipantText,
  ParticipantTitleText,
} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';

/** A full screen with one centred message, in text large enough for a participant. */
const MessageScreen = ({icon, title, message, supervisorNote, children}) => {
  const {isShort, pagePadding} = useLayout();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {gap: pagePadding, padding: pagePadding},
        ]}>
        {!isShort && (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={64} color={Colors.white} />
          </View>
        )}
        <ParticipantTitleText style={styles.text}>{title}</ParticipantTitleText>
        {message && (
          <ParticipantText style={styles.text}>{message}</ParticipantText>
        )}
        {children}
        {supervisorNote && (
          <BodyText style={[styles.text, styles.supervisorNote]}>
            {supervisorNote}
          </BodyText>
        )}
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: Colors.page},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  iconCircle: {padding: 28, borderRadius: 60, backgroundColor: Colors.navy},
  text: {width: '100%', maxWidth: 760, textAlign: 'center'},
  supervisorNote: {color: Colors.textSecondary},
});

export default MessageScreen;
