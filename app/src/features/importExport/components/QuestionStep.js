import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { IntroCard } from '@/shared/components/IntroCard';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';

const ART = {
  dateOrder: require('@lobehub/fluent-emoji-3d/assets/1f4c5.webp'),
  weightUnit: require('@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp'),
  person: require('@lobehub/fluent-emoji-3d/assets/1f44b.webp'),
};

export function QuestionStep({ flow: { step, problem, answer }, ...screen }) {
  const { t } = useTranslation('importExport');
  const { topic, file, example, options } = step.question;
  const wordsFor = {
    dateOrder: ({ value, date }) => ({
      title: dayjs(date).format('D MMMM YYYY'),
      detail: t(`questions.${value}`),
    }),
    weightUnit: ({ value }) => ({ title: `${example} ${value}`, detail: t(`questions.${value}`) }),
    person: ({ value }) => ({ title: value }),
  }[topic];
  return (
    <Screen {...screen}>
      <IntroCard
        glow="caution"
        art={ART[topic]}
        title={t(`questions.${topic}.title`, { example })}
        body={t(`questions.${topic}.body`, { file })}
      />
      <ListCard>
        {options.map((option) => (
          <ListRow key={option.value} {...wordsFor(option)} onPress={() => answer(option.value)} />
        ))}
      </ListCard>
      <ProblemNotice problem={problem} />
    </Screen>
  );
}
