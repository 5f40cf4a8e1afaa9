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
    getInstances: () => [...widgetKit.activities],
    start(props, url, staleDate) {
      if (widgetKit.refusal) throw widgetKit.refusal;
      const activity = {
        props,
        url,
        staleDate,
        update: async (next, date) => Object.assign(activity, { props: next, staleDate: date }),
        end: async () => widgetKit.activities.splice(widgetKit.activities.indexOf(activity), 1),
      };
      widgetKit.activities.push(activity);
    },
  };
}
