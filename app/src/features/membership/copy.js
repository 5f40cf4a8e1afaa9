export const membershipCopy = {
  allowance: {
    free: '{{left}} of {{limit}} free AI uses left today',
    member: '{{left}} of {{limit}} AI uses left today',
    covered: 'Part of the same scan, so it costs no AI use',
  },
  reset: { midnight: 'at midnight', other: 'at {{clock}} on {{date}}' },
  instead: {
    meal: 'Type it instead',
    mealText: 'Back to my meal',
    label: 'Type it instead',
    panel: 'Type the figures',
    fridge: 'Use a library recipe',
    suggestion: 'Keep this suggestion',
  },
  plans: { week: 'Weekly', month: 'Monthly' },
  periods: { week: 'week', month: 'month' },

  fairUse: {
    title: 'That’s all {{limit}} for today',
    body: 'Membership includes up to {{limit}} AI uses a day. Yours start again {{when}}.',
    free: 'Search, typed meals and typed ingredient lists have no limit.',
  },

  paywall: {
    title: 'Membership',
    usedUp: 'Today’s {{limit}} free uses are spent. They come back {{when}}.',
    suggestionUsed: 'You’ve had today’s free AI suggestion. The next one comes {{when}}.',
    usesBack: 'It’s a new day, and your free uses are back.',
    useFree: 'Continue for free',
    headline: 'Every meal and every label, just by a photo',
    offer:
      'Up to {{limit}} a day, with fridge recipes and fresh suggestions. Everything else stays free.',
    examples: {
      meal: 'Miso salmon',
      listStart: 'Ingredients: oats, almonds, ',
      flagged: 'maltodextrin',
      listEnd: ', sunflower oil, sea salt',
      finding: 'Hidden sugar',
    },
    next: {
      meal: 'Join, and we’ll read your meal now',
      mealText: 'Join, and we’ll work out your meal now',
      label: 'Join, and we’ll read your label now',
      panel: 'Join, and we’ll read your pack now',
      fridge: 'Join, and we’ll write your recipe now',
      suggestion: 'Join for a fresh suggestion now',
    },
    choosePlan: 'Choose a plan',
    perPeriod: 'a {{period}}',
    perWeek: 'About {{price}} a week',
    shortest: 'A week at a time',
    saving: 'Save {{percent}}%',
    subscribe: 'Subscribe for {{price}} a {{period}}',
    terms:
      'Subscribing charges your store account {{price}}. It renews every {{period}} unless you cancel in the store at least 24 hours before. You keep the time you’ve paid for.',
    restore: 'Restore',
    termsLink: 'Terms',
    privacyLink: 'Privacy',
  },

  outcomes: {
    cancelled: 'No purchase was made, and you haven’t been charged.',
    nothingToRestore: 'We found no current membership on this phone’s store account.',
    restored: 'Your membership is restored.',
    stillPending: 'The store hasn’t approved it yet.',
  },
  noOffers: {
    title: 'Membership isn’t available',
    body: 'There is nothing to buy here right now. You still get {{limit}} free AI uses a day, and everything else stays free.',
  },
  pending: {
    title: 'Waiting for the store',
    body: 'Your payment needs approval first. Membership starts by itself once it goes through, so you needn’t wait here.',
    check: 'Check again',
    declined: 'Not approved? See plans',
  },
  onHold: {
    title: 'Your membership is on hold',
    body: 'The store couldn’t take your last payment. Update it there rather than buying again.',
  },
  paused: {
    title: 'Your membership is paused',
    body: 'Resume it in the store rather than buying again.',
  },
  unconfirmed: {
    title: 'Confirming your purchase',
    body: 'Your payment went through, so there’s no need to buy again. If we’re interrupted, this finishes the next time you open Demilune.',
  },
  welcome: {
    title: 'Welcome to membership',
    body: 'You have up to {{limit}} AI uses a day, starting now. Thank you for supporting Demilune.',
    manage: 'You can manage or cancel it from Settings.',
  },

  page: {
    title: 'Membership',
    yourPlan: 'Your plan',
    free: 'Free',
    switches: 'Changes to {{plan}} when it renews.',
    today: 'AI uses today',
    left: 'of {{limit}} left',
    used: '{{used}} used',
    allUsed: 'All used',
    resets: 'Starts again {{when}}',
    seePlans: 'See plans',
    restore: 'Restore purchase',
    restoreDetail: 'If you have already subscribed',
    manage: 'Manage in the store',
    manageDetail: 'Cancel, or change plan or payment',
  },
  states: {
    free: { line: '{{limit}} AI uses and one AI suggestion a day.' },
    renewing: { badge: 'Active', line: 'Renews on {{date}}.' },
    cancelled: {
      badge: 'Won’t renew',
      line: 'Ends on {{date}}. You keep everything until then.',
      manage: 'Turn renewal back on',
    },
    grace: {
      badge: 'Payment due',
      line: 'The store couldn’t take your payment. Update it by {{date}} to stay a member.',
    },
    renewalDue: {
      badge: 'Renewal due',
      line: 'Your membership was due to renew on {{date}}. It carries on once the store confirms that.',
    },
    onHold: {
      badge: 'On hold',
      line: 'The store couldn’t take your payment. Update it there, and your membership comes back.',
    },
    paused: {
      badge: 'Paused',
      line: 'Your membership is paused. You can resume it in the store.',
      manage: 'Resume or cancel',
    },
    expired: { line: 'Your membership ended on {{date}}.', manage: 'See your past membership' },
    refunded: {
      line: 'Your membership was refunded, and ended on {{date}}.',
      manage: 'See your past membership',
    },
  },

  problems: {
    freeLimit: 'Today’s free AI uses are spent.',
    fairUse: 'That’s all of today’s AI uses.',
    membershipUnavailable: 'Membership isn’t available right now.',
    storeUnavailable: 'We can’t reach the store. Check your connection and try again.',
    purchaseFailed:
      'The store couldn’t finish the purchase. Check your payment method there and try again.',
    receiptInvalid: 'The store doesn’t recognise that purchase. If you were charged, try Restore.',
    receiptExpired: 'That membership has ended.',
    receiptTaken:
      'This store account’s membership belongs to another Demilune account. Sign in to that one to use it.',
  },
};
