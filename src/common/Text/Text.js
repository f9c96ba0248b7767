import {Text} from 'react-native';
import useLayout from 'hooks/useLayout';
import styles from './styles';

export const TitleText = ({style, ...props}) => (
  <Text role="heading" {...props} style={[styles.title, style]} />
);

export const HeadingText = ({style, ...props}) => (
  <Text role="heading" {...props} style={[styles.heading, style]} />
);

export const BodyText = ({style, ...props}) => (
  <Text {...props} style={[styles.body, style]} />
);

export const StrongText = ({style, ...props}) => (
  <Text {...props} style={[styles.strong, style]} />
);

export const LabelText = ({style, ...props}) => (
  <Text {...props} style={[styles.label, style]} />
);

export const CaptionText = ({style, ...props}) => (
  <Text {...props} style={[styles.caption, style]} />
);

export const ParticipantTitleText = ({style, ...props}) => {
  const {isCompact, isShort} = useLayout();
  return (
    <TitleText
      {...props}
      style={[!isCompact && !isShort && styles.participantTitle, style]}
    />
  );
};

export const ParticipantText = ({isStrong = false, style, ...props}) => {
  const {isCompact} = useLayout();
  return (
    <Text
      {...props}
      style={[
        isStrong ? styles.strong : styles.body,
        isCompact ? styles.compactParticipantBody : styles.participantBody,
        style,
      ]}
    />
  );
};
