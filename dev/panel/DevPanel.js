import { useSession } from '@/features/account';
import { Sheet } from '@/shared/components/Sheet';
import { StoreSection } from '../fakeBilling/StoreSection.js';
import { WidgetSection } from '../widgets/WidgetSection.js';
import { InboxSection } from './InboxSection.js';
import { LoginSection } from './LoginSection.js';
import { SwitchSection } from './SwitchSection.js';

export function DevPanel({ close }) {
  const uid = useSession((session) => session.uid);
  return (
    <Sheet title="Dev panel">
      {uid ? (
        <>
          <SwitchSection uid={uid} />
          <StoreSection uid={uid} />
        </>
      ) : (
        <LoginSection onSignedIn={close} />
      )}
      <InboxSection />
      <WidgetSection />
    </Sheet>
  );
}
