rules_version = '2';

// Whatever no rule names (photos, receipts, codes, passkeys, sync counters) is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted account's token works for another hour, so its mark is checked on every request.
    function isOwner(uid) {
      let account = /databases/$(database)/documents/accounts/$(uid);
      return request.auth != null
        && request.auth.uid == uid
        && !(exists(account) && 'deletedAt' in get(account).data);
    }

    // These lists repeat core/src/records, and a test holds them to it.
    function envelopeFields() {
      return ["id", "date", "rev", "formerDates"];
    }

    function fieldsByCollection() {
      return {
        "changes": ["order", "profile", "plan", "normalDay"],
        "periods": ["startDate", "endDate"],
        "fasts": ["start", "end", "targetHours", "state"],
        "weights": ["createdAt", "kg"],
        "measurements": ["createdAt", "waistCm", "hipCm", "thighCm", "armCm"],
        "ownFoods": ["name", "grams", "kcal", "proteinG", "carbsG", "fatG"],
        "favouriteMeals": ["items"],
        "favouriteRecipes": ["recipeId"],
        "workoutLogs": ["workoutId", "completedAt", "minutes", "estKcal"],
        "recipes": ["createdAt", "origin", "title", "mealType", "minutes", "kcal", "proteinG",
          "carbsG", "fatG", "ingredients", "steps"],
        "scans": ["createdAt", "name", "text", "complete", "verdict", "findings", "summary",
          "photoId", "photoKey"],
        "meals": ["eatenAt", "type", "source", "items", "note", "photoId", "photoKey"],
        "water": ["at", "ml"]
      };
    }

    function profileFields() {
      return ["displayName", "heightCm", "startWeightKg", "targetWeightKg", "birthYear", "activity",
        "cycleTracking", "avgCycleDays", "avgPeriodDays", "waterGoalMl", "exclusions", "gentleMode",
        "maintaining", "hideNumbers", "aiConsent"];
    }

    function planFields() {
      return ["type", "eatWindowStart", "lowDays", "lowDayKcal", "cycleAdjust", "remindWindowOpens",
        "remindClosingSoon", "remindWindowCloses", "remindTargetReached"];
    }

    // Known fields only, so there is nowhere to put a role or a paid flag.
    function isRecord(collection, data) {
      return data.keys().removeAll(['seq'])
          .hasOnly(envelopeFields().concat(fieldsByCollection()[collection]))
        && data.get('profile', {}).keys().hasOnly(profileFields())
        && data.get('plan', {}).keys().hasOnly(planFields());
    }

    function isDeletionMarker(data) {
      return data.get('deleted', false) == true
        && data.keys().removeAll(['seq']).hasOnly(envelopeFields().concat(['deleted']));
    }

    match /users/{uid}/{collection}/{id} {
      function isHers() {
        return collection in fieldsByCollection() && isOwner(uid);
      }

      function isWellFormed(data) {
        return data.keys().hasAll(['id', 'date', 'rev'])
          && data.id == id
          && (isDeletionMarker(data) || isRecord(collection, data));
      }

      allow read: if isHers();
      // `seq` is the server's own sync field: she can neither set, change nor remove it.
      allow create: if isHers()
        && isWellFormed(request.resource.data)
        && !('seq' in request.resource.data);
      // A deletion is final, and travels as a marker: her other phones would miss a real delete.
      allow update: if isHers()
        && isWellFormed(request.resource.data)
        && !('seq' in request.resource.data.diff(resource.data).affectedKeys())
        && !('deleted' in resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /aiUsage/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
