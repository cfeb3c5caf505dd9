const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props that make a view a slider for screen readers, which call `onStep(1)` or `onStep(-1)`. */
export function getSliderProps({label, valueText, onStep}) {
  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider", so VoiceOver could not step it.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
