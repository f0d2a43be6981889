rules_version = '2';

// Whatever no rule allows is denied, users/{userId} itself included. The fields mirror src/engine/model.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A deleted user's ID token stays valid for up to an hour.
    function isActiveUser(userId) {
      return isUser(userId) && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    function isInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isCount(value) {
      return isInRange(value, 0, 100000000);
    }

    // Epoch milliseconds from a device's clock, which can be wrong by any amount.
    function isDeviceTime(value) {
      return isInRange(value, 0, 253370764800000);
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,64}');
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isMap(value, maxSize) {
      return value is map && value.size() <= maxSize;
    }

    // A missing field fails its own type check, so only extra fields are checked here.
    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['formatVersion', 'syncedAt']))
        && data.formatVersion == 1
        && data.syncedAt == request.time;
    }

    function isDeletionMarker(data) {
      return hasOnlyFields(data, ['deleted']) && data.deleted == true;
    }

    function isProfile(data, userId, profileId) {
      let petIds = ['kitty', 'puppy', 'bunny', 'bear', 'fox', 'panda', 'unicorn', 'dragon'];
      return hasOnlyFields(data, [
          'id', 'ownerUserId', 'nickname', 'petId', 'pinnedSkillId', 'createdAt', 'updatedAt',
          'coins', 'gems', 'balanceUpdatedAt', 'earningsByDevice', 'forgivenCoins', 'forgivenGems',
          'petIds', 'badgeIds', 'openChapterIds'
        ])
        && data.id == profileId
        && data.ownerUserId == userId
        // 20 code points are at most 40 UTF-16 code units.
        && data.nickname is string && isInRange(data.nickname.size(), 1, 40)
        && data.petId in petIds
        && (data.pinnedSkillId == null || isId(data.pinnedSkillId))
        && isDeviceTime(data.createdAt)
        && isDeviceTime(data.updatedAt)
        && isCount(data.coins)
        && isCount(data.gems)
        && isDeviceTime(data.balanceUpdatedAt)
        && isMap(data.earningsByDevice, 200)
        && isCount(data.forgivenCoins)
        && isCount(data.forgivenGems)
        && isList(data.petIds, 8) && data.petIds.hasOnly(petIds)
        && isList(data.badgeIds, 200)
        && isList(data.openChapterIds, 5) && data.openChapterIds.hasOnly([1, 2, 3, 4, 5]);
    }

    function isSkillProgress(data, skillId) {
      return hasOnlyFields(data, [
          'skillId', 'level', 'consecutiveMisses', 'consecutiveHits', 'attempts', 'correct', 'mastered',
          'masteredAt', 'reviewStage', 'nextReviewAt', 'updatedAt', 'recentResults', 'recentSlips', 'factResults'
        ])
        && isId(skillId) && data.skillId == skillId
        && isInRange(data.level, 1, 5)
        && isInRange(data.consecutiveMisses, 0, 3)
        && isInRange(data.consecutiveHits, 0, 5)
        && isCount(data.attempts)
        && isInRange(data.correct, 0, data.attempts)
        && data.mastered is bool
        && (data.masteredAt == null || isDeviceTime(data.masteredAt))
        && isInRange(data.reviewStage, 0, 3)
        && (data.nextReviewAt == null || isDate(data.nextReviewAt))
        && isDeviceTime(data.updatedAt)
        && isList(data.recentResults, 20) && data.recentResults.hasOnly([true, false])
        && isList(data.recentSlips, 8)
        && isMap(data.factResults, 200);
    }

    function isOwnership(data, itemId) {
      return hasOnlyFields(data, ['itemId', 'category', 'currency', 'pricePaid', 'equipped', 'acquiredAt', 'updatedAt'])
        && isId(itemId) && data.itemId == itemId
        && data.category in ['hat', 'outfit', 'wallpaper', 'furniture']
        && data.currency in ['coin', 'gem']
        && isCount(data.pricePaid)
        && data.equipped is bool
        && isDeviceTime(data.acquiredAt)
        && isDeviceTime(data.updatedAt);
    }

    function isDailyPlay(data, date) {
      return hasOnlyFields(data, ['date', 'nudge15Shown', 'nudge30Shown', 'countsByDevice'])
        && isDate(date) && data.date == date
        && data.nudge15Shown is bool
        && data.nudge30Shown is bool
        && isMap(data.countsByDevice, 50);
    }

    function isSession(data, sessionId) {
      return hasOnlyFields(data, [
          'id', 'mode', 'skillId', 'trickId', 'startedAt', 'endedAt', 'activeSeconds',
          'itemCount', 'correctCount', 'coinsEarned', 'gemsEarned'
        ])
        && isId(sessionId) && data.id == sessionId
        && data.mode in ['game', 'trick', 'review']
        && (data.skillId == null || isId(data.skillId))
        && (data.trickId == null || isId(data.trickId))
        && isDeviceTime(data.startedAt)
        && isDeviceTime(data.endedAt)
        && isCount(data.activeSeconds)
        && isInRange(data.itemCount, 1, 100)
        && isInRange(data.correctCount, 0, data.itemCount)
        && isInRange(data.coinsEarned, 0, data.correctCount)
        && isInRange(data.gemsEarned, 0, 1);
    }

    function isAnswerList(data, sessionId) {
      return hasOnlyFields(data, ['sessionId', 'answers'])
        && isId(sessionId) && data.sessionId == sessionId
        && isList(data.answers, 100);
    }

    match /playlists/{playlistId} {
      allow read: if request.auth != null;
    }

    match /deletedAccounts/{userId} {
      allow get: if isUser(userId);
    }

    match /users/{userId}/profiles/{profileId} {
      // History is uploaded before its profile, so a missing profile is not a deleted one.
      function isProfileDeleted() {
        let profilePath = /databases/$(database)/documents/users/$(userId)/profiles/$(profileId);
        return existsAfter(profilePath) && getAfter(profilePath).data.get('deleted', false) == true;
      }

      function canWriteRecords() {
        return isActiveUser(userId) && !isProfileDeleted();
      }

      // A profile is never deleted, only replaced with a marker, which is final.
      allow read: if isActiveUser(userId);
      allow create, update: if isActiveUser(userId) && isDeletionMarker(request.resource.data);
      allow create, update: if isActiveUser(userId)
        && (resource == null || resource.data.get('deleted', false) != true)
        && isProfile(request.resource.data, userId, profileId);

      match /{collectionName}/{recordId} {
        function isKnownCollection() {
          return collectionName in ['skillProgress', 'ownership', 'dailyPlay', 'sessions', 'answers'];
        }

        allow read: if isKnownCollection() && isActiveUser(userId);
        allow delete: if isKnownCollection() && isActiveUser(userId) && isProfileDeleted();
      }

      match /skillProgress/{skillId} {
        allow create, update: if canWriteRecords() && isSkillProgress(request.resource.data, skillId);
      }

      match /ownership/{itemId} {
        allow create, update: if canWriteRecords() && isOwnership(request.resource.data, itemId);
      }

      match /dailyPlay/{date} {
        allow create, update: if canWriteRecords() && isDailyPlay(request.resource.data, date);
      }

      match /sessions/{sessionId} {
        allow create, update: if canWriteRecords() && isSession(request.resource.data, sessionId);
      }

      match /answers/{sessionId} {
        allow create, update: if canWriteRecords() && isAnswerList(request.resource.data, sessionId);
      }
    }
  }
}
