import { IntroCard } from '@/shared/components/IntroCard';

const LOOKS = {
  about: { glow: 'accent', art: require('@lobehub/fluent-emoji-3d/assets/1f319.webp') },
  body: { glow: 'friendly', art: require('@lobehub/fluent-emoji-3d/assets/1f331.webp') },
  care: { glow: 'accent', art: require('@lobehub/fluent-emoji-3d/assets/1f49c.webp') },
  goal: { glow: 'caution', art: require('@lobehub/fluent-emoji-3d/assets/1f9ed.webp') },
  activity: { glow: 'water', art: require('@lobehub/fluent-emoji-3d/assets/1f45f.webp') },
  food: { glow: 'friendly', art: require('@lobehub/fluent-emoji-3d/assets/1f957.webp') },
  plan: { glow: 'calories', art: require('@lobehub/fluent-emoji-3d/assets/23f3.webp') },
  cycle: { glow: 'cycle', art: require('@lobehub/fluent-emoji-3d/assets/1f338.webp') },
};

export const StepHeading = ({ name, ...words }) => <IntroCard {...LOOKS[name]} {...words} />;
