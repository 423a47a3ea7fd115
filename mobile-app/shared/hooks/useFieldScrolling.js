import { useCallback, useRef } from 'react';

/** Brings a field into view, which at a large text size it may well not be. */
export function useFieldScrolling() {
  const scrollRef = useRef(null);
  const fields = useRef({});
  const scrollToField = useCallback(
    (field) =>
      fields.current[field]?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      ),
    [],
  );
  return { scrollRef, scrollToField, fieldRef: (field) => (view) => void (fields.current[field] = view) };
}
