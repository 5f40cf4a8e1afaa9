export const homeCopy = {
  title: 'Today',
  greeting: 'Hi, {{name}}',
  settings: 'Settings',
  scanHistory: 'Your scans',
  quickAdd: {
    open: 'Quick add',
    title: 'Add',
    mealCamera: 'Meal camera',
    labelScan: 'Ingredient scan',
  },
  sync: {
    restoring: 'Bringing back your history',
    unsent_one: 'Saved on this phone · {{count}} record to sync',
    unsent_other: 'Saved on this phone · {{count}} records to sync',
    offline: 'Offline · everything saves on this phone',
  },
};
