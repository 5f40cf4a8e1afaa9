import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { useStandIns } from './useStandIns.js';

const SHOWN = 3;

export function InboxSection() {
  const [mail] = useStandIns('/sign-in/inbox');
  return (
    <Stack gap="sm">
      <SectionTitle title="Inbox" />
      <ListCard>
        {mail?.length ? (
          mail
            .slice(0, SHOWN)
            .map(({ to, text, receivedAt }) => (
              <ListRow key={to + receivedAt} title={to} detail={text.trim()} />
            ))
        ) : (
          <ListRow title="No mail yet" detail="Sign-in codes arrive here." />
        )}
      </ListCard>
    </Stack>
  );
}
