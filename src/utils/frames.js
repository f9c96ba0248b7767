/**
 * Calls callback in the second nested animation frame. React Native reports no
 * drawing time, and this is the closest estimate of when the current commit has
 * been drawn. Returns a function that cancels the request.
 */
export const runAfterDraw = (clock, callback) => {
  let cancelFrame = clock.requestFrame(() => {
    cancelFrame = clock.requestFrame(callback);
  });
  return () => cancelFrame();
};

/** Lets a busy state be drawn before synchronous work blocks the JavaScript thread. */
export const waitForDraw = clock =>
  new Promise(resolve => runAfterDraw(clock, resolve));
