import {useLayoutEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import useServices from 'hooks/useServices';

/**
 * Returns the time since the start of the route, in junctions, as an animated
 * value. One native animation covers the remaining route, so a late JavaScript
 * timer cannot stall it.
 */
const useRouteProgress = (session, junctionIndex, onsetTimestamp) => {
  const {clock} = useServices();
  const {junctionCount, studyMsPerJunction} = session;
  const completedCount = junctionIndex - 1;
  const [progress] = useState(() => new Animated.Value(completedCount));

  // Constant from junction to junction, so the animation is not restarted.
  const routeOnsetTimestamp =
    onsetTimestamp === null
      ? null
      : Math.round(onsetTimestamp - completedCount * studyMsPerJunction);

  useLayoutEffect(() => {
    if (routeOnsetTimestamp === null) {
      return;
    }
    const elapsedMs = Math.max(clock.getTimestamp() - routeOnsetTimestamp, 0);
    progress.setValue(elapsedMs / studyMsPerJunction);
    const animation = Animated.timing(progress, {
      toValue: junctionCount,
      duration: Math.max(junctionCount * studyMsPerJunction - elapsedMs, 0),
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [clock, progress, routeOnsetTimestamp, junctionCount, studyMsPerJunction]);

  return progress;
};

export default useRouteProgress;
