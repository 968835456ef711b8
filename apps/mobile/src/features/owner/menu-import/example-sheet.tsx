import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

const ROWS = ['heading', 'plain', 'small', 'large'] as const;

export function ExampleSheet() {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text variant="strong">{t('menuImport.exampleTitle')}</Text>
      {ROWS.map((row) => (
        <Fragment key={row}>
          <Row gap="xs">
            {t(`menuImport.example.${row}`)
              .split('|')
              .map((cell, column) => (
                <Stack key={column} fills>
                  <Text variant={row === 'heading' ? 'label' : 'small'} isTabular>
                    {cell}
                  </Text>
                </Stack>
              ))}
          </Row>
          <Divider />
        </Fragment>
      ))}
      <Text variant="small" tone="muted">
        {t('menuImport.exampleHint')}
      </Text>
    </Card>
  );
}
