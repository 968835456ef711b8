import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './row';

/** Buttons that share a row's width. One whose words do not fit takes a line of its own. */
export function EvenRow({ children }: { children: ReactNode }) {
  return (
    <Row wraps>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.share}>
            {child}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' } });
