import type { ReactNode } from 'react';
import { Row } from './row';
import { Stack } from './stack';
import { Subtitled } from './subtitled';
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
        <Subtitled subtitle={subtitle}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
        </Subtitled>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}
