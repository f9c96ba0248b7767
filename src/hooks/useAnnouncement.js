import {useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Reads message to a screen reader when it appears, which role="alert" alone does not
 * do. Later changes are silent, so that a countdown is not read every second.
 */
const useAnnouncement = message => {
  const hasMessage = Boolean(message);
  const announceMessage = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(message),
  );
  useEffect(() => {
    if (hasMessage) {
      announceMessage();
    }
  }, [hasMessage]);
};

export default useAnnouncement;
