import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const QUESTIONS = {
  parking: ['where', 'refused', 'pause'],
  prices: ['fare', 'meter', 'wrong'],
} as const;

export function Answers({ topic }: { topic: keyof typeof QUESTIONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`help.${topic}`)}>
      {QUESTIONS[topic].map((name) => (
        <ListRow key={name} title={t(`help.question.${name}`)} detail={t(`help.answer.${name}`)} />
      ))}
    </Section>
  );
}
