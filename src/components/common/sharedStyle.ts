import { StyleSheet, type TextStyle } from 'react-native';

/** For a style with a few variants. A registered style is resolved once, where an inline one is on every render. */
export function sharedStyle<Choices extends (string | number | boolean)[], Style extends TextStyle>(
  make: (...choices: Choices) => Style,
): (...choices: Choices) => Style {
  const registered = new Map<string, Style>();
  return (...choices) => {
    const key = choices.join();
    const style = registered.get(key) ?? StyleSheet.create({ style: make(...choices) }).style;
    registered.set(key, style);
    return style;
  };
}
