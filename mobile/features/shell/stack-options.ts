export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere would go back, also one that draws a signature. The edge still does.
  fullScreenGestureEnabled: false,
};
