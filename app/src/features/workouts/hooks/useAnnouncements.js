import { announcementOf } from '@demilune/core/workouts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { speakNow, stopSpeaking } from '@/services/speech';

/** Talks her through the workout in `view`, so that she need not watch the screen. */
export function useAnnouncements(view, muted) {
  const { t } = useTranslation('workouts');
  const audible = !muted && !view.paused;
  const announcement = audible && announcementOf(view);
  const words = announcement && t(`spoken.${announcement.kind}`, announcement);

  useEffect(() => (audible ? stopSpeaking : undefined), [audible]);

  useEffect(() => {
    if (words) speakNow(words);
  }, [words]);
}
