rules_version = '2';

// Whatever is not allowed here is denied, including the server's internal collections.
// Cloud Functions use the Admin SDK, to which these rules do not apply. Limits mirror packages/contracts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isCallerIn(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    // One line that is not blank. The pattern counts code points, as the contracts do.
    function isText(value, maxLength) {
      return value is string && value.trim() != '' && value.matches('\\P{Cc}{1,' + string(maxLength) + '}');
    }

    // The same two patterns as nameSchema: no line break or direction override, and one visible character.
    function isName(value) {
      return isText(value, 40)
        && value.matches('[^\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]*')
        && value.matches('.*[^\\p{Z}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}].*');
    }

    function isNumberBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    // The last condition refuses a day that its month lacks, such as 2027-02-30.
    function isCalendarDate(value) {
      return value is string
        && value.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-[0-9]{2}')
        && parseDate(value).day() == int(value[8:10]);
    }

    function isTimeZone(value) {
      return value is string && value.matches('[A-Za-z0-9_+:/-]{1,64}');
    }

    match /subscriptions/{userId} {
      allow get: if isOwner(userId);
    }

    match /scanQuotas/{userId} {
      allow get: if isOwner(userId);
    }

    match /users/{userId}/records/{recordId} {
      function isStringWithin(value, maxByteCount) {
        return value is string && value.toUtf8().size() <= maxByteCount;
      }

      // Version 1.0 of the app writes no metadata.
      function isValidRecord(data) {
        return data.keys().hasOnly(['kind', 'payload', 'metadata', 'updatedAt'])
          && isText(data.kind, 32)
          && (data.payload == null || isStringWithin(data.payload, 131072))
          && isStringWithin(data.get('metadata', ''), 16384)
          && data.updatedAt == request.time;
      }

      // A record that no head announces would never be downloaded, nor deleted with the cloud copy.
      function isHeadInCommit() {
        return getAfter(/databases/$(database)/documents/users/$(userId)/records/$('~head')).data.updatedAt == request.time;
      }

      // An ID token outlives its account by up to an hour. Every other client write requires a membership.
      function isAccountDeleted() {
        let markerPath = /databases/$(database)/documents/deletionMarkers/$(hashing.sha256(userId).toHexString().lower());
        return exists(markerPath) && get(markerPath).data.expiresAt > request.time;
      }

      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && isValidRecord(request.resource.data)
        && (recordId == '~head' ? !isAccountDeleted() : isHeadInCommit());
    }

    match /groups/{groupId} {
      function getMemberIds() {
        return get(/databases/$(database)/documents/groups/$(groupId)).data.memberIds;
      }

      function isMember() {
        return request.auth != null && request.auth.uid in getMemberIds();
      }

      allow read: if isCallerIn(resource.data.memberIds);

      match /memberships/{userId} {
        // Only other current members, so that nobody has access on joining.
        function isValidViewerList(viewerIds) {
          return viewerIds is list
            && viewerIds.hasOnly(getMemberIds().removeAll([userId]))
            && viewerIds.toSet().size() == viewerIds.size();
        }

        // A grant repeats the value that its phone last read, so one that arrives after a revocation is refused.
        function isValidRevocationStamp(stamp) {
          return stamp is int && isNumberBetween(stamp, resource.data.get('weightRevocationStamp', 0), 9007199254740991);
        }

        function isValidMembershipUpdate(data) {
          let changedKeys = data.diff(resource.data).affectedKeys();
          return changedKeys.hasOnly([
              'displayName', 'weightViewerIds', 'weightStartDate', 'weightRevocationStamp', 'timeZone', 'nextCheckInDate'
            ])
            && (!('displayName' in changedKeys) || isName(data.displayName))
            && (!('weightViewerIds' in changedKeys) || isValidViewerList(data.weightViewerIds))
            && (!('weightStartDate' in data) || isCalendarDate(data.weightStartDate))
            && isValidRevocationStamp(data.get('weightRevocationStamp', 0))
            && (!('timeZone' in data) || isTimeZone(data.timeZone))
            && (data.get('nextCheckInDate', null) == null || isCalendarDate(data.nextCheckInDate));
        }

        allow read: if isMember();
        allow update: if isOwner(userId) && isMember() && isValidMembershipUpdate(request.resource.data);
      }

      match /sharedDays/{sharedDayId} {
        // The id ends with the 11 characters of "_YYYY-MM-DD". Using the id lets a repeated delete succeed.
        function isSharedDayOwner() {
          return isOwner(sharedDayId[0:sharedDayId.size() - 11]);
        }

        // From the start of the retention period to tomorrow in UTC, which is today in the eastern time zones.
        function isRecentDate(date) {
          return parseDate(date) > request.time - duration.value(14, 'd')
            && parseDate(date) <= request.time + duration.value(1, 'd');
        }

        function isValidSharedDay(data) {
          return data.keys().hasOnly(['userId', 'date', 'checkedIn', 'scorePoints', 'hasPace'])
            && isCalendarDate(data.date)
            && isRecentDate(data.date)
            && sharedDayId == data.userId + '_' + data.date
            && data.checkedIn is bool
            && data.get('hasPace', false) is bool
            && isNumberBetween(data.scorePoints, 0, 135);
        }

        allow read: if isMember();
        allow create, update: if isSharedDayOwner() && isMember() && isValidSharedDay(request.resource.data);
        allow delete: if isSharedDayOwner() && isMember();
      }

      match /sharedWeights/{userId} {
        function getViewerIds() {
          return get(/databases/$(database)/documents/groups/$(groupId)/memberships/$(userId)).data.weightViewerIds;
        }

        function isValidSharedWeight(data) {
          return hasExactKeys(data, ['date', 'weightKg'])
            && isCalendarDate(data.date)
            && isNumberBetween(data.weightKg, 20, 400);
        }

        allow get: if isOwner(userId) || (isMember() && isCallerIn(getViewerIds()));
        allow create, update: if isOwner(userId)
          && isMember()
          && getViewerIds().size() > 0
          && isValidSharedWeight(request.resource.data);
        allow delete: if isOwner(userId);
      }
    }

    match /nudges/{nudgeId} {
      allow read: if isOwner(resource.data.fromUserId) || isOwner(resource.data.toUserId);
    }
  }
}
