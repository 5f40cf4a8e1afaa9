import { clockOf } from '@demilune/core/dates';
import { useState } from 'react';
import { upcomingNotifications } from '@/features/reminders';
import { facesFrom } from '@/features/widgets';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { formatShortDate } from '@/shared/copy';
import { deviceValue, todayInput, useToday } from '@/storage';

const SHOWN = 3;

const when = (at) => `${formatShortDate(at)}, ${clockOf(at)}`;

function Group({ title, children }) {
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <SectionTitle title={title} />
      <ListCard>{children}</ListCard>
    </Stack>
  );
}

/** What a phone would show outside the app: the published snapshot, and the reminders to come. */
export function WidgetSection() {
  const [openedAt] = useState(Date.now);
  const [{ face }, ...turns] = facesFrom(deviceValue('widgetSnapshot').use(), openedAt);
  const messages = useToday() ? upcomingNotifications(todayInput()) : [];
  return (
    <>
      <Group title="Widget">
        <ListRow title={face.summary} detail={`${face.eyebrow}. ${face.note}.`} />
        {turns.slice(0, SHOWN).map(({ at, face: next }) => (
          <ListRow key={at} title={next.eyebrow} value={when(at)} />
        ))}
      </Group>
      <Group title="Planned reminders">
        {messages.length === 0 && <ListRow title="None planned" />}
        {messages.slice(0, SHOWN).map(({ id, at, title, body }) => (
          <ListRow key={id} title={title} detail={body} value={when(at)} />
        ))}
      </Group>
    </>
  );
}
