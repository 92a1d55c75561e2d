import { useTranslation } from 'react-i18next';

import Section from '../../components/Section';
import Text from '../../components/Text';

const TOPICS = ['safety', 'conduct', 'privacy', 'data'] as const;

export default function Terms() {
  const { t } = useTranslation();
  return TOPICS.map((topic) => (
    <Section key={topic} title={t(`me.terms.${topic}.title`)}>
      <Text>{t(`me.terms.${topic}.body`)}</Text>
    </Section>
  ));
}
