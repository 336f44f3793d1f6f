import fc from 'fast-check';
import failOnConsole from 'jest-fail-on-console';

failOnConsole({
  // The bottom sheet looks for a native view, and the test renderer creates none.
  silenceMessage: message =>
    message === "Couldn't find the scrollable node handle id!",
});
fc.configureGlobal({ seed: 20270109 });
