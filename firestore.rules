rules_version = '2';

// Clients reach one document, their own user record. Whatever is not matched here is closed:
// content and everything that a plan pays for go through the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && changesOnlyPreferences()
        && hasValidPreferences(request.resource.data);
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // The fields of `Preferences` in packages/shared.
    function changesOnlyPreferences() {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([
        'displayName', 'organisation', 'newsletterOptIn', 'briefingHour', 'timezone',
        'briefingPush', 'alertPush', 'criticalCvePush'
      ]);
    }

    function hasValidPreferences(user) {
      return isText(user.displayName, 80)
        && isText(user.organisation, 80)
        && user.newsletterOptIn is bool
        && user.briefingHour is int && user.briefingHour >= 0 && user.briefingHour <= 23
        && isText(user.timezone, 64) && user.timezone.matches('[A-Za-z][\\w+-]*(/[\\w+-]+){0,2}')
        && user.briefingPush is bool
        && user.alertPush is bool
        && user.criticalCvePush is bool;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }
  }
}
