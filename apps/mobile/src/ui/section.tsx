import type { ReactNode } from 'react';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  subtitle?: string;
  /** Sits opposite the title: a quiet button or a badge. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, subtitle, trailing, children }: SectionProps) {
  return (
    <Stack>
      <Row>
        <Stack gap="none" fills>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}
