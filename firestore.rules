rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    match /subscriptions/{userId} {
      allow get: if isOwner(userId);
    }

    match /scanQuotas/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
