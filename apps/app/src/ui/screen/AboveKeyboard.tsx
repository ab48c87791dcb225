import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

/** KeyboardAvoidingView takes its parent to start at the top of the window, so it is told of the bars above. */
export function AboveKeyboard({ children, ...props }: ViewProps) {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  return (
    <View {...props} ref={frame} onLayout={measure}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
