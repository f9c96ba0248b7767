/**
 * Calls callback once the current React commit has been drawn, which is in the
 * second nested animation frame. Returns a function that cancels the request.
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
