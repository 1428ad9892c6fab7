// One root for the whole app. On Android a root view ignores `pointerEvents`, so a second one laid
// over the screens for the toasts would take every touch.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
