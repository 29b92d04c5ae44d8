// Not a static import, which would run inside the one function that wraps the whole script. With DevTools attached,
// Chromium parses every function on the stack again to note where a listener was added.
import('./startPage');
