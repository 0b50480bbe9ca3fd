import {useState} from 'react';

/** @returns {[{width: number, height: number}, Function]} The size, 0 until measured, and the `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState({width: 0, height: 0});

  function handleLayout({nativeEvent: {layout}}) {
    // A hidden screen can report an empty layout.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return [size, handleLayout];
}
