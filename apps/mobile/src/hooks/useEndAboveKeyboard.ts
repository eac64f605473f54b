import { useEffect, useRef, type Ref } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** For a page that ends in a multiline field, which iOS does not scroll to by itself. */
export function useEndAboveKeyboard(): Ref<ScrollView> {
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () => page.current?.scrollToEnd());
    return () => listening.remove();
  }, []);
  return page;
}
