import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type Ref } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';

type FormSection = 'top' | 'details';

interface FormScroll {
  scrollViewRef: Ref<BottomSheetScrollViewMethods>;
  onDetailsLayout(event: LayoutChangeEvent): void;
  scrollToSection(section: FormSection): void;
  setIsNoteFocused(isFocused: boolean): void;
}

/** Scrolls the entry form to a section, and keeps the note in view when the keyboard shrinks the sheet. */
export function useFormScroll(): FormScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const detailsOffsetRef = useRef(0);
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  const scrollToSection = useCallback((section: FormSection) => {
    scrollViewRef.current?.scrollTo({
      y: section === 'top' ? 0 : detailsOffsetRef.current,
    });
  }, []);

  useEffect(() => {
    if (isNoteFocused) {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollToSection('details'),
      );
      return () => subscription.remove();
    }
  }, [isNoteFocused, scrollToSection]);

  return {
    scrollViewRef,
    scrollToSection,
    setIsNoteFocused,
    onDetailsLayout(event) {
      detailsOffsetRef.current = event.nativeEvent.layout.y;
    },
  };
}
