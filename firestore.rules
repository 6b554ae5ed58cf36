rules_version = '2';

// Anything that no rule allows is denied. Only functions, which bypass the rules, write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isListUpTo(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isTextUpTo(value, maxSize) {
      return value is string && value.size() <= maxSize;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    match /users/{uid} {
      function hasValidPreferences(user) {
        return user.theme in ['system', 'light', 'dark']
          && user.textSize in ['default', 'large', 'larger', 'largest']
          && isListUpTo(user.disabledNotificationKinds, 6)
          && user.disabledNotificationKinds.hasOnly(['reminders', 'announcements', 'events', 'membership', 'chat', 'assignments'])
          && isListUpTo(user.mutedGroupIds, 200)
          && isListUpTo(user.blockedUserIds, 1000)
          && (user.angelConsentProvider == null || isTextUpTo(user.angelConsentProvider, 200));
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(
          ['theme', 'textSize', 'disabledNotificationKinds', 'mutedGroupIds', 'blockedUserIds', 'angelConsentProvider'])
        && hasValidPreferences(request.resource.data);

      match /{collectionId}/{documentId} {
        allow read: if isUser(uid)
          && collectionId in ['lessonProgress', 'dailyChallengeResults', 'usagePeriods', 'angelMessages'];
      }

      match /readStates/{groupId} {
        function isValidReadState(readState) {
          return readState.keys().hasOnly(['userId', 'groupId', 'lastReadAt'])
            && readState.userId == uid
            && readState.groupId == groupId
            && readState.lastReadAt is timestamp;
        }

        allow get: if isUser(uid);
        allow create, update: if isUser(uid) && isValidReadState(request.resource.data);
      }

      match /sendFences/{clientId} {
        allow create, update: if isUser(uid)
          && request.resource.data.keys().hasOnly(['token'])
          && isId(request.resource.data.token);
      }
    }

    match /{path=**}/memberships/{membershipId} {
      allow list: if isUser(resource.data.userId);
    }

    match /groups/{groupId} {
      function getOwnMembership() {
        return get(/databases/$(database)/documents/groups/$(groupId)/memberships/$(request.auth.uid)).data;
      }

      function isMember() {
        return isSignedIn() && getOwnMembership().status == 'active';
      }

      function isLeader() {
        return isMember() && getOwnMembership().role == 'leader';
      }

      allow get: if isMember();

      match /memberships/{uid} {
        // A member may learn that a membership is missing, which is how "Deleted user" is known.
        allow get: if isUser(uid) || isLeader() || (isMember() && (resource == null || resource.data.hasJoined == true));
        allow list: if isLeader() || (isMember() && resource.data.hasJoined == true);
      }

      match /leaderData/{documentId} {
        allow get: if isLeader();
      }

      match /requestNotes/{uid} {
        allow read: if isLeader();
      }

      match /messages/{messageId} {
        // A resend first writes a fence, which voids every earlier attempt that is still in flight.
        function isLatestAttempt(message) {
          let fence = /databases/$(database)/documents/users/$(request.auth.uid)/sendFences/$(message.clientId);
          return message.get('fenceToken', null) == (exists(fence) ? get(fence).data.token : null);
        }

        function isValidNewMessage(message) {
          return message.keys().hasOnly(
              ['groupId', 'senderId', 'clientId', 'text', 'replyToId', 'reactions', 'status', 'createdAt', 'fenceToken'])
            && message.groupId == groupId
            && message.senderId == request.auth.uid
            && isId(message.clientId)
            && isTextUpTo(message.text, 2000)
            && message.text.trim() != ''
            && (message.replyToId == null || isId(message.replyToId))
            && message.reactions == {}
            && message.status == 'sent'
            && message.createdAt == request.time
            && isLatestAttempt(message);
        }

        function isDeletionBySender(message) {
          return isUser(resource.data.senderId)
            && message.diff(resource.data).affectedKeys().hasOnly(['text', 'status', 'deletedBy'])
            && message.text == ''
            && message.status == 'deleted'
            && message.deletedBy == 'sender';
        }

        allow read: if isMember();
        // Callables accept only such ids, so any other id would put a message beyond moderation.
        allow create: if isMember() && isId(messageId) && isValidNewMessage(request.resource.data);
        allow update: if isMember() && isDeletionBySender(request.resource.data);

        match /reactions/{uid} {
          function isValidReaction(reaction) {
            return reaction.keys().hasOnly(['userId', 'emoji'])
              && reaction.userId == uid
              && reaction.emoji in ['🙏', '❤️', '👍', '😂', '😮', '😢', null];
          }

          allow get: if isUser(uid) && isMember();
          allow create, update: if isUser(uid)
            && isMember()
            && isValidReaction(request.resource.data)
            && exists(/databases/$(database)/documents/groups/$(groupId)/messages/$(messageId));
        }
      }

      match /announcements/{announcementId} {
        allow read: if isMember();
      }

      match /events/{eventId} {
        allow read: if isMember();

        match /rsvps/{uid} {
          function isValidRsvp(rsvp) {
            return rsvp.keys().hasOnly(['groupId', 'eventId', 'userId', 'answer', 'answeredAt'])
              && rsvp.groupId == groupId
              && rsvp.eventId == eventId
              && rsvp.userId == uid
              && rsvp.answer in ['yes', 'maybe', 'no']
              && rsvp.answeredAt == request.time;
          }

          allow read: if isMember();
          allow create, update: if isUser(uid)
            && isMember()
            && isValidRsvp(request.resource.data)
            && exists(/databases/$(database)/documents/groups/$(groupId)/events/$(eventId));
        }
      }

      match /assignments/{assignmentId} {
        allow read: if isMember();

        match /{collectionId}/{documentId} {
          allow read: if isLeader() && collectionId in ['completions', 'summaries'];
        }
      }
    }

    match /newsItems/{itemId} {
      allow read: if isSignedIn();
    }

    match /videoItems/{itemId} {
      allow read: if isSignedIn();
    }
  }
}
