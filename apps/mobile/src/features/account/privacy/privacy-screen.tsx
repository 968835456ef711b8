import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../../data/server-info';
import { useGoBack } from '../../../shell/use-go-back';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

const TOPICS = ['kept', 'seen', 'location', 'ids', 'outside', 'howLong', 'rights'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const operator = useServerInfo()?.operator;

  return (
    <Screen isTextOnly header={<Header title={t('privacy.title')} onBack={goBack} />}>
      <Text selectable>
        {operator ? t('privacy.operator', { operator }) : t('privacy.noOperator')}
      </Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.text`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
