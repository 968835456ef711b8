import { Text } from '../../../ui/text';

/** What goes under a dish's name, in a cart and in an order alike. */
export function LineDetails({ options, note }: { options?: string; note: string }) {
  return (
    <>
      {options ? (
        <Text variant="small" tone="muted">
          {options}
        </Text>
      ) : null}
      {note ? (
        <Text variant="label" tone="warning">
          {note}
        </Text>
      ) : null}
    </>
  );
}
