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

    match /users/{uid}/{collection}/{id} {
      function ownsRecord() {
        return isCollection(collection) && isOwner(uid);
      }

      // `seq` is the server's own sync field: she can neither set, change nor remove it.
      // A deletion is final, and travels as a marker: her other phones would miss a real delete.
      function mayReplace(before, after) {
        return !('deleted' in before) && after.get('seq', null) == before.get('seq', null);
      }

      // Known fields of known types and sizes, so there is nowhere to put a role or a paid flag.
      function isWellFormed(data) {
        return data.id == id && ('deleted' in data ? is_marker(data) : isRecord(collection, data));
      }

      allow read: if ownsRecord();
      allow create, update: if ownsRecord()
        && mayReplace(resource == null ? {} : resource.data, request.resource.data)
        && isWellFormed(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /aiUsage/{uid} {
      allow get: if isOwner(uid);
    }
  }
}

// The rest is made from core/src/records by `npm run rules`. Do not edit it.

function isCollection(name) {
  return name in "changes periods fasts weights measurements cycleNotes imports ownFoods favouriteMeals favouriteRecipes workoutLogs recipes scans meals water".split(" ");
}

function isRecord(collection, v) {
  return collection == "water" ? is_water(v)
    : collection == "meals" ? is_meals(v)
    : collection == "scans" ? is_scans(v)
    : collection == "recipes" ? is_recipes(v)
    : collection == "workoutLogs" ? is_workoutLogs(v)
    : collection == "favouriteRecipes" ? is_favouriteRecipes(v)
    : collection == "favouriteMeals" ? is_favouriteMeals(v)
    : collection == "ownFoods" ? is_ownFoods(v)
    : collection == "imports" ? is_imports(v)
    : collection == "cycleNotes" ? is_cycleNotes(v)
    : collection == "measurements" ? is_measurements(v)
    : collection == "weights" ? is_weights(v)
    : collection == "fasts" ? is_fasts(v)
    : collection == "periods" ? is_periods(v)
    : collection == "changes" ? is_changes(v)
    : false;
}

function is_marker_id(v) {
  return v.matches("^[A-Za-z0-9][\\w-]{0,63}$");
}

function is_marker_date(v) {
  return v.matches("^(?:(?:\\d\\d[2468][048]|\\d\\d[13579][26]|\\d\\d0[48]|[02468][048]00|[13579][26]00)-02-29|\\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\\d|30)|(?:02)-(?:0[1-9]|1\\d|2[0-8])))$");
}

function is_marker_rev(v) {
  return v.matches("^[0-9a-z]{10}-[0-9a-z]{8}$");
}

function is_marker(v) {
  return v.keys().hasOnly("id date rev formerDates deleted edits photoIds seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && v.deleted in [true]
    && (!("edits" in v) || v.edits.keys().join("").size() <= 4096 && v.edits.values().join("").size() <= 4096)
    && (!("photoIds" in v) || v.photoIds.size() <= 4 && v.photoIds.join("").size() <= 256)
    && (!("seq" in v) || v.seq is int);
}

function is_water_at(v) {
  return v.matches("^(?:(?:\\d\\d[2468][048]|\\d\\d[13579][26]|\\d\\d0[48]|[02468][048]00|[13579][26]00)-02-29|\\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\\d|30)|(?:02)-(?:0[1-9]|1\\d|2[0-8])))T(?:(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(?:\\.\\d+)?(?:Z|([+-](?:[01]\\d|2[0-3]):[0-5]\\d)))$")
    && v.size() <= 40;
}

function is_water(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId at ml seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId at ml".split(" ")) && v.edits.values().join("").size() <= 256)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.at)
    && v.ml is int
    && (!("seq" in v) || v.seq is int);
}

function is_meals_itemEdits_entries_entry_item_basis(v) {
  return v.keys().hasOnly("grams kcal proteinG carbsG fatG".split(" "))
    && v.values().join("").size() <= 320;
}

function is_meals_itemEdits_entries_entry_item_portion(v) {
  return v.keys().hasOnly("label grams".split(" "))
    && v.values().join("").size() <= 124;
}

function is_meals_itemEdits_entries_entry_item(v) {
  return v.keys().hasOnly("name grams kcal proteinG carbsG fatG confidence foodId basis unweighed portion doubts".split(" "))
    && (!("basis" in v) || is_meals_itemEdits_entries_entry_item_basis(v.basis))
    && (!("portion" in v) || is_meals_itemEdits_entries_entry_item_portion(v.portion))
    && (!("doubts" in v) || v.doubts.size() <= 4 && v.doubts.join("").size() <= 256)
    && v.values().removeAll([v.get("basis", 0), v.get("portion", 0), v.get("doubts", 0)]).join("").size() <= 824;
}

function is_meals_itemEdits_entries_entry(v) {
  return v.keys().hasOnly("key rev removed item".split(" "))
    && (!("item" in v) || is_meals_itemEdits_entries_entry_item(v.item))
    && v.values().removeAll([v.get("item", 0)]).join("").size() <= 256;
}

function is_meals_itemEdits_entries(v) {
  return v is list
    && v.size() <= 999
    && (v.size() == 0 || is_meals_itemEdits_entries_entry(v[v.size() - 1]));
}

function is_meals_itemEdits(v) {
  return v.keys().hasOnly("base entries".split(" "))
    && is_marker_rev(v.base)
    && is_meals_itemEdits_entries(v.entries);
}

function is_meals_items(v) {
  return v is list
    && v.size() <= 40
    && (v.size() == 0 || is_meals_itemEdits_entries_entry_item(v[0])
    && (v.size() == 1 || is_meals_itemEdits_entries_entry_item(v[1])
    && (v.size() == 2 || is_meals_itemEdits_entries_entry_item(v[v.size() - 1]))));
}

function is_meals_morePhotos_entry(v) {
  return v.keys().hasOnly("photoId photoKey".split(" "))
    && v.values().join("").size() <= 128;
}

function is_meals_morePhotos(v) {
  return v is list
    && v.size() <= 3
    && (v.size() == 0 || is_meals_morePhotos_entry(v[0])
    && (v.size() == 1 || is_meals_morePhotos_entry(v[1])
    && (v.size() == 2 || is_meals_morePhotos_entry(v[v.size() - 1]))));
}

function is_meals(v) {
  return v.keys().hasOnly("id date rev formerDates edits itemEdits importId eatenAt type source items note photoId photoKey morePhotos seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId eatenAt type source items note photoId photoKey morePhotos".split(" ")) && v.edits.values().join("").size() <= 640)
    && (!("itemEdits" in v) || is_meals_itemEdits(v.itemEdits))
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.eatenAt)
    && v.type in ["breakfast","lunch","dinner","snack"]
    && v.source in ["photo","text","recipe"]
    && is_meals_items(v.items)
    && (!("note" in v) || v.note is string && v.note.size() <= 500)
    && (!("photoId" in v) || is_marker_id(v.photoId))
    && (!("photoKey" in v) || is_marker_id(v.photoKey))
    && (!("morePhotos" in v) || is_meals_morePhotos(v.morePhotos))
    && (!("seq" in v) || v.seq is int);
}

function is_scans_outlines_entry(v) {
  return v.keys().hasOnly("photoId rows".split(" "))
    && v.values().join("").size() <= 3264;
}

function is_scans_outlines(v) {
  return v is list
    && v.size() <= 4
    && (v.size() == 0 || is_scans_outlines_entry(v[v.size() - 1]));
}

function is_scans_findings_entry(v) {
  return v.keys().hasOnly("ingredient category risk reason code".split(" "))
    && v.values().join("").size() <= 660;
}

function is_scans_findings(v) {
  return v is list
    && v.size() <= 500
    && (v.size() == 0 || is_scans_findings_entry(v[0])
    && (v.size() == 1 || is_scans_findings_entry(v[1])
    && (v.size() == 2 || is_scans_findings_entry(v[2])
    && (v.size() == 3 || is_scans_findings_entry(v[3])
    && (v.size() == 4 || is_scans_findings_entry(v[4])
    && (v.size() == 5 || is_scans_findings_entry(v[5])
    && (v.size() == 6 || is_scans_findings_entry(v[6])
    && (v.size() == 7 || is_scans_findings_entry(v[v.size() - 1])))))))));
}

function is_scans(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId createdAt name text complete outlines judgeVersion reading verdict findings summary photoId photoKey morePhotos seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId createdAt name text complete outlines judgeVersion reading verdict findings summary photoId photoKey morePhotos".split(" ")) && v.edits.values().join("").size() <= 960)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.createdAt)
    && (!("name" in v) || v.name is string && v.name.size() <= 120)
    && v.text is string && v.text.size() <= 6000
    && v.complete is bool
    && (!("outlines" in v) || is_scans_outlines(v.outlines))
    && (!("judgeVersion" in v) || v.judgeVersion is int)
    && (!("reading" in v) || v.reading in ["complete","unsure","partial","foreign","none"])
    && (v.verdict == null || v.verdict in ["friendly","caution","avoid"])
    && is_scans_findings(v.findings)
    && v.summary is string && v.summary.size() <= 600
    && (!("photoId" in v) || is_marker_id(v.photoId))
    && (!("photoKey" in v) || is_marker_id(v.photoKey))
    && (!("morePhotos" in v) || is_meals_morePhotos(v.morePhotos))
    && (!("seq" in v) || v.seq is int);
}

function is_recipes_ingredients_entry(v) {
  return v.keys().hasOnly("name grams pantry kcal proteinG carbsG fatG foodId".split(" "))
    && v.values().join("").size() <= 568;
}

function is_recipes_ingredients(v) {
  return v is list
    && v.size() <= 40
    && (v.size() == 0 || is_recipes_ingredients_entry(v[0])
    && (v.size() == 1 || is_recipes_ingredients_entry(v[1])
    && (v.size() == 2 || is_recipes_ingredients_entry(v[2])
    && (v.size() == 3 || is_recipes_ingredients_entry(v[3])
    && (v.size() == 4 || is_recipes_ingredients_entry(v[4])
    && (v.size() == 5 || is_recipes_ingredients_entry(v[5])
    && (v.size() == 6 || is_recipes_ingredients_entry(v[6])
    && (v.size() == 7 || is_recipes_ingredients_entry(v[v.size() - 1])))))))));
}

function is_recipes(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId createdAt origin title mealType minutes kcal proteinG carbsG fatG ingredients servings cookedGrams steps seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId createdAt origin title mealType minutes kcal proteinG carbsG fatG ingredients servings cookedGrams steps".split(" ")) && v.edits.values().join("").size() <= 960)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.createdAt)
    && v.origin in ["ai","own"]
    && v.title is string && v.title.size() <= 120
    && v.mealType in ["breakfast","lunch","dinner","snack"]
    && (!("minutes" in v) || v.minutes is int)
    && v.kcal is number
    && v.proteinG is number
    && v.carbsG is number
    && v.fatG is number
    && is_recipes_ingredients(v.ingredients)
    && (!("servings" in v) || v.servings is number)
    && (!("cookedGrams" in v) || v.cookedGrams is number)
    && v.steps.size() <= 30 && v.steps.join("").size() <= 30000
    && (!("seq" in v) || v.seq is int);
}

function is_workoutLogs(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId workoutId effort name completedAt minutes estKcal seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId workoutId effort name completedAt minutes estKcal".split(" ")) && v.edits.values().join("").size() <= 512)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_marker_id(v.workoutId)
    && (!("effort" in v) || v.effort in ["gentle","moderate","brisk"])
    && (!("name" in v) || v.name is string && v.name.size() <= 120)
    && is_water_at(v.completedAt)
    && v.minutes is int
    && v.estKcal is int
    && (!("seq" in v) || v.seq is int);
}

function is_favouriteRecipes(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId recipeId seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId recipeId".split(" ")) && v.edits.values().join("").size() <= 192)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_marker_id(v.recipeId)
    && (!("seq" in v) || v.seq is int);
}

function is_favouriteMeals(v) {
  return v.keys().hasOnly("id date rev formerDates edits itemEdits importId items seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId items".split(" ")) && v.edits.values().join("").size() <= 192)
    && (!("itemEdits" in v) || is_meals_itemEdits(v.itemEdits))
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_meals_items(v.items)
    && (!("seq" in v) || v.seq is int);
}

function is_ownFoods_barcode(v) {
  return v.matches("^\\d{13}$")
    && v.size() <= 13;
}

function is_ownFoods(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId name grams kcal proteinG carbsG fatG per unit alcoholPercent barcode scanId verdict seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId name grams kcal proteinG carbsG fatG per unit alcoholPercent barcode scanId verdict".split(" ")) && v.edits.values().join("").size() <= 896)
    && (!("importId" in v) || is_marker_id(v.importId))
    && v.name is string && v.name.size() <= 120
    && v.grams is number
    && v.kcal is number
    && v.proteinG is number
    && v.carbsG is number
    && v.fatG is number
    && (!("per" in v) || v.per in ["100g","serving"])
    && (!("unit" in v) || v.unit in ["g","ml"])
    && (!("alcoholPercent" in v) || v.alcoholPercent is number)
    && (!("barcode" in v) || is_ownFoods_barcode(v.barcode))
    && (!("scanId" in v) || is_marker_id(v.scanId))
    && (!("verdict" in v) || v.verdict in ["friendly","caution","avoid"])
    && (!("seq" in v) || v.seq is int);
}

function is_imports_added_entry(v) {
  return v.keys().hasOnly("collection count from to".split(" "))
    && v.values().join("").size() <= 256;
}

function is_imports_added(v) {
  return v is list
    && v.size() <= 60
    && (v.size() == 0 || is_imports_added_entry(v[0])
    && (v.size() == 1 || is_imports_added_entry(v[1])
    && (v.size() == 2 || is_imports_added_entry(v[2])
    && (v.size() == 3 || is_imports_added_entry(v[3])
    && (v.size() == 4 || is_imports_added_entry(v[4])
    && (v.size() == 5 || is_imports_added_entry(v[5])
    && (v.size() == 6 || is_imports_added_entry(v[6])
    && (v.size() == 7 || is_imports_added_entry(v[v.size() - 1])))))))));
}

function is_imports(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId createdAt sources added undone seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId createdAt sources added undone".split(" ")) && v.edits.values().join("").size() <= 384)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.createdAt)
    && v.sources.size() <= 10 && v.sources.join("").size() <= 1200
    && is_imports_added(v.added)
    && (!("undone" in v) || v.undone is bool)
    && (!("seq" in v) || v.seq is int);
}

function is_cycleNotes(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId flow symptoms seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId flow symptoms".split(" ")) && v.edits.values().join("").size() <= 256)
    && (!("importId" in v) || is_marker_id(v.importId))
    && (v.flow == null || v.flow in ["spotting","light","medium","heavy"])
    && v.symptoms.size() <= 8 && v.symptoms.join("").size() <= 512
    && (!("seq" in v) || v.seq is int);
}

function is_measurements(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId createdAt waistCm hipCm thighCm armCm seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId createdAt waistCm hipCm thighCm armCm".split(" ")) && v.edits.values().join("").size() <= 448)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.createdAt)
    && (!("waistCm" in v) || v.waistCm is number)
    && (!("hipCm" in v) || v.hipCm is number)
    && (!("thighCm" in v) || v.thighCm is number)
    && (!("armCm" in v) || v.armCm is number)
    && (!("seq" in v) || v.seq is int);
}

function is_weights(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId createdAt kg seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId createdAt kg".split(" ")) && v.edits.values().join("").size() <= 256)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.createdAt)
    && v.kg is number
    && (!("seq" in v) || v.seq is int);
}

function is_fasts(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId start end targetHours state seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId start end targetHours state".split(" ")) && v.edits.values().join("").size() <= 384)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_water_at(v.start)
    && (v.end == null || is_water_at(v.end))
    && v.targetHours is number
    && v.state in ["fasting","completed","broken_early"]
    && (!("seq" in v) || v.seq is int);
}

function is_periods(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId startDate endDate seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId startDate endDate".split(" ")) && v.edits.values().join("").size() <= 256)
    && (!("importId" in v) || is_marker_id(v.importId))
    && is_marker_date(v.startDate)
    && (v.endDate == null || is_marker_date(v.endDate))
    && (!("seq" in v) || v.seq is int);
}

function is_changes_profile(v) {
  return v.keys().hasOnly("displayName heightCm startWeightKg targetWeightKg targetSetAtKg birthYear activity cycleTracking avgCycleDays avgPeriodDays waterGoalMl exclusions gentleMode maintaining halfDeficit logNeedKcal logNeedDate proteinGoalG showArrival hideNumbers aiConsent aiProvider".split(" "))
    && (!("displayName" in v) || v.displayName is string && v.displayName.size() <= 40)
    && (!("heightCm" in v) || v.heightCm is number)
    && (!("startWeightKg" in v) || v.startWeightKg is number)
    && (!("targetWeightKg" in v) || (v.targetWeightKg == null || v.targetWeightKg is number))
    && (!("targetSetAtKg" in v) || v.targetSetAtKg is number)
    && (!("birthYear" in v) || v.birthYear is int)
    && (!("activity" in v) || v.activity in ["sedentary","light","moderate","active"])
    && (!("cycleTracking" in v) || v.cycleTracking is bool)
    && (!("avgCycleDays" in v) || v.avgCycleDays is int)
    && (!("avgPeriodDays" in v) || v.avgPeriodDays is int)
    && (!("waterGoalMl" in v) || v.waterGoalMl is int)
    && (!("exclusions" in v) || v.exclusions.size() <= 12 && v.exclusions.join("").size() <= 768)
    && (!("gentleMode" in v) || v.gentleMode is bool)
    && (!("maintaining" in v) || v.maintaining is bool)
    && (!("halfDeficit" in v) || v.halfDeficit is bool)
    && (!("logNeedKcal" in v) || (v.logNeedKcal == null || v.logNeedKcal is int))
    && (!("logNeedDate" in v) || (v.logNeedDate == null || is_marker_date(v.logNeedDate)))
    && (!("proteinGoalG" in v) || (v.proteinGoalG == null || v.proteinGoalG is int))
    && (!("showArrival" in v) || v.showArrival is bool)
    && (!("hideNumbers" in v) || v.hideNumbers is bool)
    && (!("aiConsent" in v) || v.aiConsent is bool)
    && (!("aiProvider" in v) || (v.aiProvider == null || v.aiProvider is string && v.aiProvider.size() <= 80));
}

function is_changes_plan_eatWindowStart(v) {
  return v.matches("^(?:[01]\\d|2[0-3]):[0-5]\\d$");
}

function is_changes_plan(v) {
  return v.keys().hasOnly("type eatWindowStart weekendWindowStart lowDays lowDayKcal cycleAdjust remindWindowOpens remindClosingSoon remindWindowCloses remindTargetReached remindWeighIn weighInClock weighInDays remindWater remindLogMeal".split(" "))
    && (!("type" in v) || v.type in ["14:10","16:8","5:2"])
    && (!("eatWindowStart" in v) || is_changes_plan_eatWindowStart(v.eatWindowStart))
    && (!("weekendWindowStart" in v) || (v.weekendWindowStart == null || is_changes_plan_eatWindowStart(v.weekendWindowStart)))
    && (!("lowDays" in v) || v.lowDays.size() <= 2 && v.lowDays.join("").size() <= 128)
    && (!("lowDayKcal" in v) || v.lowDayKcal is int)
    && (!("cycleAdjust" in v) || v.cycleAdjust is bool)
    && (!("remindWindowOpens" in v) || v.remindWindowOpens is bool)
    && (!("remindClosingSoon" in v) || v.remindClosingSoon is bool)
    && (!("remindWindowCloses" in v) || v.remindWindowCloses is bool)
    && (!("remindTargetReached" in v) || v.remindTargetReached is bool)
    && (!("remindWeighIn" in v) || v.remindWeighIn is bool)
    && (!("weighInClock" in v) || is_changes_plan_eatWindowStart(v.weighInClock))
    && (!("weighInDays" in v) || v.weighInDays.size() <= 7 && v.weighInDays.join("").size() <= 448)
    && (!("remindWater" in v) || v.remindWater is bool)
    && (!("remindLogMeal" in v) || v.remindLogMeal is bool);
}

function is_changes_exception(v) {
  return v.keys().hasOnly("date normalDay eased dayOff eatWindowStart".split(" "))
    && is_marker_date(v.date)
    && (!("normalDay" in v) || v.normalDay is bool)
    && (!("eased" in v) || v.eased is bool)
    && (!("dayOff" in v) || v.dayOff is bool)
    && (!("eatWindowStart" in v) || (v.eatWindowStart == null || is_changes_plan_eatWindowStart(v.eatWindowStart)));
}

function is_changes(v) {
  return v.keys().hasOnly("id date rev formerDates edits importId order profile plan exclusions exception normalDay seq".split(" "))
    && is_marker_id(v.id)
    && is_marker_date(v.date)
    && is_marker_rev(v.rev)
    && (!("formerDates" in v) || v.formerDates.size() <= 100 && v.formerDates.join("").size() <= 6400)
    && (!("edits" in v) || v.edits.keys().hasOnly("date importId order profile plan exclusions exception normalDay".split(" ")) && v.edits.values().join("").size() <= 512)
    && (!("importId" in v) || is_marker_id(v.importId))
    && v.order is int
    && (!("profile" in v) || is_changes_profile(v.profile))
    && (!("plan" in v) || is_changes_plan(v.plan))
    && (!("exclusions" in v) || v.exclusions.keys().hasOnly("meat pork beef fish shellfish eggs dairy gluten nuts soy sesame honey".split(" ")) && v.exclusions.values().join("").size() <= 768)
    && (!("exception" in v) || is_changes_exception(v.exception))
    && (!("normalDay" in v) || v.normalDay is bool)
    && (!("seq" in v) || v.seq is int);
}
