import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Makes one registered style for each value, on first use. In a browser that is a CSS class, while
 * a style written inline is translated again on every render.
 */
export function styleBy<Value, Style extends ViewStyle | TextStyle>(
  build: (value: Value) => Style,
) {
  const built = new Map<Value, Style>();
  return (value: Value | undefined): Style | undefined => {
    if (value === undefined) return undefined;
    const style = built.get(value) ?? StyleSheet.create({ style: build(value) }).style;
    built.set(value, style);
    return style;
  };
}

export const filledWith = styleBy((backgroundColor: string) => ({ backgroundColor }));
export const inkedWith = styleBy((color: string) => ({ color }));
