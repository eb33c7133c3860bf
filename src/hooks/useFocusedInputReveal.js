import { useRef } from 'react';

/** Leaves room for the field's border and its error. */
const MARGIN_BELOW_INPUT = 48;

/**
 * Scrolls the focused input back into view when the keyboard shrinks a ScrollView.
 *
 * @returns {{scrollViewProps: Object, revealInput: function(number): void}} Call `revealInput`
 *   with the ScrollView's new height.
 */
export default function useFocusedInputReveal() {
  const scrollViewRef = useRef(null);
  const inputRef = useRef(null);
  const offsetRef = useRef(0);

  function revealInput(viewportHeight) {
    inputRef.current?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (x, y, width, height) => {
        // The top of the input takes priority when both ends cannot be shown.
        const offset = Math.min(
          y,
          y + height + MARGIN_BELOW_INPUT - viewportHeight,
        );
        if (offset > offsetRef.current) {
          scrollViewRef.current.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  return {
    revealInput,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
      // Focus events bubble up from the inputs.
      onFocus({ target }) {
        inputRef.current = target;
      },
      onBlur() {
        inputRef.current = null;
      },
    },
  };
}
