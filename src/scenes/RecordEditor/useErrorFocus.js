import { useContext, useEffect, useRef } from "react";
import { useFormContext, useFormState } from "react-hook-form";

import { useTheme } from "~/theme";

import { TEXT_INPUT_NAMES } from "./formValues";
import { ScrollViewContext } from "./ScrollViewContext";

/**
 * Returns the ref of the row that holds `inputNames`. If a submission finds its first invalid input there,
 * the row scrolls to the top and that input gets the focus. Focus alone scrolls only the caret into view,
 * and only while the keyboard moves, which leaves a long error under the footer.
 */
export default function useErrorFocus(inputNames) {
  const { spacing } = useTheme();
  const scrollViewRef = useContext(ScrollViewContext);
  const { setFocus } = useFormContext();
  const { errors, submitCount } = useFormState({ name: inputNames });
  const rowRef = useRef(null);
  const handledSubmitCountRef = useRef(submitCount);

  useEffect(() => {
    if (submitCount === handledSubmitCountRef.current) return;
    handledSubmitCountRef.current = submitCount;
    const firstInvalidName = TEXT_INPUT_NAMES.find((name) => name in errors);
    if (!inputNames.includes(firstInvalidName)) return;

    const scrollView = scrollViewRef.current;
    rowRef.current.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
      scrollView.scrollTo({ y: top - spacing.sm, animated: false }),
    );
    setFocus(firstInvalidName);
  });

  return rowRef;
}
