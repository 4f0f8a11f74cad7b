/**
 * Parts of native libraries that their entry files re-export and the app never uses. Metro keeps
 * whatever is re-exported, so these resolve to nothing: on every platform, in development and in
 * Jest too, so that a first use fails at once. To use one, take it off this list.
 */
const UNUSED = {
  // Remote push, and what is not needed to show a notification now.
  'expo-notifications': [
    /(get\w+PushTokenAsync|unregisterFor\w+|topicSubscription|TokenEmitter)\./,
    /(DevicePushTokenAutoRegistration|\w*registerTaskAsync)\./,
    /\w+(ChannelGroup|Categor|BadgeCount|ScheduledNotification|TriggerDate)\w*Async\./,
  ],
  // Lists are FlashLists, and the rest has no use here.
  '@react-native/virtualized-lists': [/Lists\/Virtualized(Section)?List\./],
  'react-native': [
    /(Lists\/|components\/Animated)(Flat|Section)List\./,
    /\/(Button|TouchableNativeFeedback|PushNotificationIOS|DrawerLayoutAndroid)\./,
    /components\/virtual(view|collection)\//,
  ],
  '@shopify/flash-list': [/benchmark\//],
  // All but the root view: the native stack has its own gestures.
  'react-native-gesture-handler': [
    /components\/(?!GestureHandlerRootView)/,
    /handlers\/(\w+GestureHandler|createNativeWrapper)\./,
    /gestures\/(GestureDetector\/|gesture(Objects|StateManager)\.)/,
  ],
  // All but flat bars.
  'react-native-gifted-charts': [/(AnimatedThreeDBar|renderLineInBarChart)\//, /RenderStackBars\./],
  'react-native-keyboard-controller': [/components\/(KeyboardToolbar|KeyboardChatScrollView)\//],
  'react-native-reanimated': [
    // Layout animations, and the ways to animate other than `withTiming` and CSS.
    /(defaultAnimations|defaultTransitions|screenTransition)\/index\./,
    /animationBuilder\/Keyframe\./,
    /animation\/((spring|decay)\/|(clamp|delay|repeat|sequence|styleAnimation)\.)/,
    /(interpolateColor|component\/(FlatList|PerformanceMonitor))\./,
    /hook\/use(AnimatedKeyboard|AnimatedSensor|FrameCallback|Timestamp)\./,
  ],
  // Native tabs: ours are drawn by the app.
  'react-native-screens': [/components\/tabs\//],
  // Filters, SVG read from text, and elements that no chart draws.
  'react-native-svg': [
    /(elements\/filters\/|xml\.|fabric\/(Fe\w+|Filter)NativeComponent\.)/,
    /elements\/(Ellipse|Image|Marker|Mask|Pattern|RadialGradient|Symbol|TextPath|Use)\./,
  ],
};

/** Imported everywhere, but called only in a browser or in Jest. */
const NOT_ON_PHONES = {
  'react-native-reanimated': [/(layoutReanimation|common)\/web\//, /(js-reanimated|jestUtils)\//],
};

/** Imported always, but called only in development. */
const NOT_IN_RELEASES = { 'react-native-reanimated': [/scripts\/validate-/] };

function isUnused(filePath = '', { onPhone, dev }) {
  const [, library, file] =
    /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)(.*)/.exec(filePath.replaceAll('\\', '/')) ?? [];
  const lists = [UNUSED, onPhone && NOT_ON_PHONES, !dev && NOT_IN_RELEASES];
  return lists.some((list) => list[library]?.some((pattern) => pattern.test(file)));
}

module.exports = { isUnused };
