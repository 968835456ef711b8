import type { ReactNode } from 'react';
import { FieldError } from './field-error';
import { Stack } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Given to the hint or error, so that the control can point at it. */
  noteId?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, noteId, children }: FieldFrameProps) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
