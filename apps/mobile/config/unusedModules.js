/**
 * Parts of libraries that their entry files re-export and the app never uses. Metro keeps
 * whatever is re-exported, so these resolve to nothing: on every platform and in development too,
 * so that a first use fails at once. To use one, take it off this list.
 */
const UNUSED = [
  // Error messages in other languages.
  /\/zod\/v4\/locales\/index\./,
  // Schemas turned into code or data, and back.
  /\/zod\/v4\/\w+\/(compile|serialize|deserialize|from-json-schema)\./,
  // All of gesture-handler but its root view: the native stack has its own gestures.
  /\/react-native-gesture-handler\/(src|lib\/module)\/components\/(?!GestureHandlerRootView)/,
  /\/react-native-gesture-handler\/(src|lib\/module)\/handlers\/(\w+GestureHandler|createNativeWrapper)\./,
  /\/react-native-gesture-handler\/.*\/gestures\/(GestureDetector\/|gestureObjects\.)/,
  // Ready-made animations, and the keyboard's toolbar and chat list.
  /\/react-native-reanimated\/.*\/(defaultAnimations|defaultTransitions|screenTransition)\/index\./,
  /\/react-native-keyboard-controller\/.*\/components\/(KeyboardToolbar|KeyboardChatScrollView)\//,
  // SVG filters, and SVG read from text.
  /\/react-native-svg\/(src|lib\/module)\/(elements\/filters\/|xml\.)/,
  // All charts but flat bars.
  /\/gifted-charts-core\/dist\/(Line|Bubble|Pie|Radar|CandleStick)Chart\//,
  /\/gifted-charts-core\/dist\/PopulationPyramid\//,
  /\/react-native-gifted-charts\/.*\/(AnimatedThreeDBar|renderLineInBarChart)\//,
];

/** Imported everywhere, but called only in a browser. */
const WEB_ONLY = /\/react-native-reanimated\/.*\/layoutReanimation\/web\//;

function isUnused(filePath = '', platform) {
  const file = filePath.replaceAll('\\', '/');
  return (
    UNUSED.some((pattern) => pattern.test(file)) || (platform !== 'web' && WEB_ONLY.test(file))
  );
}

module.exports = { isUnused };
