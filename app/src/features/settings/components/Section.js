import { ListCard } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';

export const Section = ({ title, children }) => (
  <>
    <SectionTitle title={title} />
    <ListCard>{children}</ListCard>
  </>
);
