const createListenerSet = () => {
  const listeners = new Set();
  const addListener = listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };
  return {listeners, addListener};
};

export const createFakeAppState = () => {
  const {listeners, addListener} = createListenerSet();
  return {
    subscribe: addListener,
    emitState: state => listeners.forEach(listener => listener(state)),
  };
};

export const createFakeBackButton = () => {
  const {listeners, addListener} = createListenerSet();
  return {
    intercept: addListener,
    isIntercepted: () => listeners.size > 0,
    emitPress: () => [...listeners].at(-1)?.(),
  };
};
