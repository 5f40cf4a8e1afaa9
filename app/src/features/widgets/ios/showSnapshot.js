import { facesFrom } from '../faces';
import { fastingWidget } from './fastingWidget';
import { layoutProps } from './layoutProps';
import { showLiveActivity } from './liveActivity';

let lastPublished;

// iOS rations a widget's reloads, so one is spent only on a timeline that differs.
function showTimeline(timeline) {
  const published = JSON.stringify([timeline[0].face, timeline.slice(1)]);
  if (published === lastPublished) return;
  fastingWidget.updateTimeline(
    timeline.map(({ at, face }) => ({ date: new Date(at), props: layoutProps(face) })),
  );
  lastPublished = published;
}

export async function showSnapshot(snapshot) {
  const timeline = facesFrom(snapshot, Date.now());
  showTimeline(timeline);
  await showLiveActivity(timeline);
}
