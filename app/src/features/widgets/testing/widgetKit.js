/** What iOS holds for the app, in memory. The two functions below stand in for expo-widgets. */
export const widgetKit = { layouts: {}, timeline: [], reloads: 0, activities: [], refusal: null };

export function createWidget(name, layout) {
  widgetKit.layouts[name] = layout;
  return {
    updateTimeline(timeline) {
      widgetKit.timeline = timeline;
      widgetKit.reloads += 1;
    },
  };
}

export function createLiveActivity(name, layout) {
  widgetKit.layouts[name] = layout;
  return {
    getInstances: () => widgetKit.activities.filter(({ endedBySystem }) => !endedBySystem),
    start(props, url, staleDate) {
      if (widgetKit.refusal) throw widgetKit.refusal;
      const activity = {
        props,
        url,
        staleDate,
        update: async (next, date) => Object.assign(activity, { props: next, staleDate: date }),
        async end() {
          if (!widgetKit.activities.includes(activity))
            throw Object.assign(new Error('Gone'), { code: 'ERR_LIVE_ACTIVITY_NOT_FOUND' });
          widgetKit.activities = widgetKit.activities.filter((other) => other !== activity);
        },
      };
      widgetKit.activities.push(activity);
      return activity;
    },
  };
}
