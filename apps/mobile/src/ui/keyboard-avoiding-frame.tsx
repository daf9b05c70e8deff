import { createContext, use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

const TopOffsetContext = createContext(0);

/** Fills the space below its siblings, and provides its distance from the top of the window. */
export function KeyboardOffsetProvider({ children }: { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);
  function measureTopOffset(): void {
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }
  // A sibling can appear while the keyboard is open. The offset must change before the frames' own layout events.
  useLayoutEffect(measureTopOffset);
  return (
    <View ref={viewRef} onLayout={measureTopOffset} style={{ flex: 1 }}>
      <TopOffsetContext value={topOffset}>{children}</TopOffsetContext>
    </View>
  );
}

/**
 * The root view of a screen. `KeyboardAvoidingView` compares its position in its parent with the keyboard's position
 * in the window, so it needs the height of everything above the navigator as `keyboardVerticalOffset`.
 */
export function KeyboardAvoidingFrame(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={use(TopOffsetContext)} {...props} />;
}
