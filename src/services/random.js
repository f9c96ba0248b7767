/* global crypto */

// index.js installs crypto.getRandomValues from the system's secure source.
const random = {
  getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};

export default random;
