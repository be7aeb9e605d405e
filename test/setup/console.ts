const LIBRARY_WARNINGS = [
  // The bottom sheet asks for a native view handle, which the test renderer does not have.
  "Couldn't find the scrollable node handle id!",
  // react-native-draggable-flatlist imports it.
  'InteractionManager has been deprecated',
];

const messages = [];

function recordMessage(...parts) {
  const message = parts.join(' ');
  if (!LIBRARY_WARNINGS.some((warning) => message.startsWith(warning))) messages.push(message);
}

console.warn = recordMessage;
console.error = recordMessage;

// A warning or an error fails the test that logged it.
afterEach(() => expect(messages.splice(0)).toEqual([]));
