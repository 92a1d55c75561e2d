import { createContext, use, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../../theme';

/** The views of the fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(view: View): Promise<number> {
  return new Promise((resolve) => view.measureInWindow((_x, y) => resolve(y)));
}

/** The ref of a field's view, which its form scrolls to while `isInvalid`. */
export function useFieldRef(isInvalid: boolean) {
  const invalidFields = use(InvalidFieldsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isInvalid || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [invalidFields, isInvalid]);
  return ref;
}

/** Scrolls to the topmost invalid field after each submit. `originRef` is the content's top. */
export function useScrollToError(submitCount: number) {
  const scrollRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  useEffect(() => {
    if (!originRef.current || invalidFields.size === 0) return;
    const views = [originRef.current, ...invalidFields];
    void Promise.all(views.map(measureTop)).then(([originTop = 0, ...fieldTops]) =>
      scrollRef.current?.scrollTo({ y: Math.min(...fieldTops) - originTop - spacing.gutter }),
    );
  }, [invalidFields, submitCount]);
  return { scrollRef, originRef, invalidFields };
}
