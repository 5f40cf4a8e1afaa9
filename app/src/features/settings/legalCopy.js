import { credits } from './credits';
import { sourcesCopy } from './sourcesCopy';

// These pages describe what the code does. When that changes, they change with it.
export const legalCopy = {
  Privacy: {
    title: 'Privacy',
    sections: [
      [
        'In short',
        'Your records are yours. Demilune shows no adverts, doesn’t track you, and never sells your data.',
      ],
      [
        'What we keep',
        'The address, number or passkey you sign in with; your profile and plan; what you log, which may include meals, photos, scans, your own foods and recipes, fasts, weight, measurements, water, workouts, periods, flow and symptoms; your membership and its store receipts; and your time zone with the day’s count of AI uses. If gentle mode is on we keep that it is on, never why.',
      ],
      [
        'What we keep only while it is needed',
        'An AI answer is kept until your phone has it, so that a dropped connection doesn’t cost you another use. A photo that no meal or scan shows is removed after about 30 days. To stop abuse, sign-in attempts are counted against a scrambled form of your network address.',
      ],
      [
        'Where it lives',
        'On your phone first, and in your account on Google Firebase so that it reaches your other phones. No other member can read it. When your phone isn’t sure of a food that you type, or you name a chain, our server looks the words up, and keeps none of them. A sign-in code reaches you through an email or text message service. Your app store takes any payment, so we never see your card.',
      ],
      [
        'What goes to the AI',
        'Nothing, until you agree. Then a model, run by the provider that we name when we ask, receives the photo you choose of a meal, label or nutrition panel, and any note with it; a typed meal that you ask it about; for a fridge recipe, your ingredients and what you don’t eat; and for a suggestion, the names of your last week’s foods, the kind and length of its workouts, and a few meals and kinds of movement to choose from, which may be your usual ones. Each comes with its reason, which can tell it your calories left, when you next eat, whether you are cooking or buying, or that you are fasting, on a low day or have worked out. We never send it your name, contact details, weight or cycle. Photos lose their location and camera details before they leave your phone. You can withdraw in Settings at any time.',
      ],
      [
        'Your cycle',
        'It appears only inside the app. Widgets and reminders never mention it, or why a plan changed.',
      ],
      [
        'Crash reports',
        'If the app fails, Bugsnag receives the kind of error, its place in our code, a random installation number, and facts about the app and phone such as their versions. Reports hold nothing that you logged or typed.',
      ],
      [
        'Barcodes',
        'They are read on your phone. On Android that is done by Google’s ML Kit, which tells Google how it ran and on what kind of phone, with a random installation number. It sends no picture.',
      ],
      [
        'Taking it with you',
        'Settings exports all your records and photos, free. Files that you import are read on your phone, and only the records that you add are kept. Signing out removes your records from that phone.',
      ],
      [
        'Deleting it',
        'Deleting your account empties this phone at once, and removes every record and photo from our servers within 30 days. We keep only a mark that a random account number was deleted, so that another phone cannot bring it back.',
      ],
      ['Questions', 'Write to {{email}}.'],
    ],
  },
  Terms: {
    title: 'Terms',
    sections: [
      ['Who it is for', 'Demilune is for people aged 18 and over, for their own use.'],
      [
        'Not medical advice',
        'Budgets, suggestions, recipes and workouts are general guidance. Talk to a clinician before you fast or eat less if you are pregnant or breastfeeding, have had an eating disorder, take medication for diabetes or have a health condition. Stop if you feel unwell. Period predictions are not contraception.',
      ],
      [
        'Estimates',
        'Calories from a photo or a description are estimates, and a label can be misread. A verdict is not an allergen check: always read the pack.',
      ],
      [
        'Free use',
        'Logging, fasting, search, typed meals and lists, recipes, workouts and export are free. So are 3 AI uses and one AI suggestion a day.',
      ],
      [
        'Membership',
        'Membership gives up to 50 AI uses a day. Your app store bills it weekly or monthly at the price shown when you join, and renews it until you cancel there at least 24 hours before the period ends. A cancelled plan runs to its end. Refunds are the store’s to give, and end the membership at once. Deleting your account does not cancel it.',
      ],
      [
        'Your content',
        'What you log stays yours. You allow us to store and process it only to run Demilune for you.',
      ],
      [
        'Fair use',
        'Don’t use Demilune to harm others or to get round its limits. We work to keep it running, but cannot promise that it will never be interrupted. Nothing here limits the rights that the law gives you.',
      ],
      ['Questions', 'Write to {{email}}.'],
    ],
  },
  Credits: credits,
  Sources: sourcesCopy,
};
