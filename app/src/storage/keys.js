/** The small values that belong to the phone, each with what it is until first set. */
export const DEVICE_VALUES = {
  session: null,
  appearance: 'system',
  signInMethods: null,
  widgetSnapshot: null,
  askedForNotifications: false,
  workoutVoiceMuted: false,
};

/** The same for one account. */
export const ACCOUNT_VALUES = {
  membership: null,
  pendingReceipts: [],
  receiptSent: false,
  purchasePendingSince: null,
  aiRequests: [],
  aiReceived: [],
  suggestion: null,
  mealModes: {},
  mealDraft: null,
  recipeDrafts: [],
  onboardingDraft: null,
  workoutSession: null,
  fridgeChips: [],
  dismissedPrompts: {},
  firstPageLoaded: false,
  syncedAt: 0,
  reservedUntil: '',
  orphanedEdits: [],
  photoDiscards: [],
  importOfferDate: null,
  unfinishedImport: null,
};

export const deviceKey = (name) => `demilune/device/${name}`;

/** Every key of one account. A slot is the day or month that a partition holds. */
export function accountKeys(uid) {
  const prefix = `demilune/accounts/${encodeURIComponent(uid)}/`;
  return {
    prefix,
    format: `${prefix}format`,
    collections: `${prefix}collections`,
    partitions: `${prefix}log/`,
    value: (name) => `${prefix}values/${name}`,
    catalogue: (collection) => `${prefix}catalogues/${collection}`,
    partition: (collection, slot) => `${prefix}log/${collection}/${slot}`,
    quarantine: (collection, slot, id) => `${prefix}damaged/${collection}/${slot}/${id}`,
  };
}
