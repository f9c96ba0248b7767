import {useRef} from 'react';
import {resolveTouchTimestamp} from 'assessment/latency';
import {TURNS} from 'assessment/turns';
import useServices from 'hooks/useServices';

const containsTouch = (bounds, {pageX, pageY}) =>
  bounds !== undefined &&
  pageX >= bounds.left &&
  pageX <= bounds.left + bounds.width &&
  pageY >= bounds.top &&
  pageY <= bounds.top + bounds.height;

/**
 * Converts every kind of input on the turn buttons to one turnChosen event.
 *
 * Touches are matched by position on a container that stays mounted, because
 * Android sends each further finger to the view under the first: a resting thumb
 * would block the buttons' own handlers.
 */
const useTurnInput = dispatch => {
  const {clock} = useServices();
  const boundsByTurnRef = useRef({});

  const activateButton = turn =>
    dispatch({type: 'turnChosen', turn, timestamp: clock.getTimestamp()});

  return {
    activateButton,

    setButtonBounds: (turn, bounds) => {
      boundsByTurnRef.current[turn] = bounds;
    },

    // The capture phase runs for each finger or mouse button that goes down.
    // Returning false leaves the touch to the buttons, which show it as pressed.
    observeTouchDown: ({nativeEvent}) => {
      nativeEvent.changedTouches.forEach(touch => {
        const turn = TURNS.find(candidate =>
          containsTouch(boundsByTurnRef.current[candidate], touch),
        );
        if (turn) {
          const timestamp = resolveTouchTimestamp(
            touch.timestamp,
            clock.getTimestamp(),
          );
          dispatch({type: 'turnChosen', turn, timestamp});
        }
      });
      return false;
    },

    // A press with a position is the release of a touch that observeTouchDown has
    // already handled. TalkBack's or a keyboard's press has no position.
    handleButtonPress: (turn, {nativeEvent}) => {
      if (!nativeEvent.pageX) {
        activateButton(turn);
      }
    },
  };
};

export default useTurnInput;
