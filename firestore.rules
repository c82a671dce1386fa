rules_version = '2';

// Only a document's owner can write it. Everything else is the server's, and whatever is not
// listed here is denied. Each limit repeats a constant in functions/domain, and a test holds the
// two together.
service cloud.firestore {
  match /databases/{database}/documents {
    function pathTo(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // The account goes first when a player is deleted, while their token may live on.
    function isPlayer() {
      return request.auth != null && exists(pathTo('accounts', request.auth.uid));
    }

    function callerId() {
      return get(pathTo('accounts', request.auth.uid)).data.playerId;
    }

    function isCaller(playerId) {
      return isPlayer() && playerId == callerId();
    }

    function isAmong(playerIds) {
      return isPlayer() && callerId() in playerIds;
    }

    function incoming() {
      return request.resource.data;
    }

    function hasFields(required, optional) {
      return incoming().keys().hasAll(required)
        && incoming().keys().hasOnly(required.concat(optional));
    }

    function isUnset(field) {
      return incoming().get(field, null) == null;
    }

    function isCreatedNow() {
      return incoming().createdAt == request.time;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    function teamSizes() {
      return { '1v1': 1, '2v2': 2, '3v3': 3, '4v4': 4, '5v5': 5 };
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(pathTo('blocks', blockerId + '_' + blockedId));
    }

    // Players

    match /accounts/{authId} {
      allow get: if request.auth != null && request.auth.uid == authId;
    }

    match /players/{playerId} {
      allow get: if isPlayer();
      allow update: if isCaller(playerId)
        && incoming().diff(resource.data).affectedKeys().hasOnly(['photoUrl'])
        && (incoming().photoUrl == null || isText(incoming().photoUrl, 1, 2048));
    }

    match /settings/{playerId} {
      allow get: if isCaller(playerId);
      allow create, update: if isCaller(playerId)
        && hasFields(['notifications'], [])
        && incoming().notifications is bool;
    }

    match /notifications/{notificationId} {
      allow read: if isCaller(resource.data.playerId);
    }

    // A follow or a block: the caller's own tie to one other player.
    function isOwnTie(tieId, fromField, toField) {
      let otherId = incoming()[toField];
      return isCaller(incoming()[fromField])
        && hasFields([fromField, toField, 'createdAt'], [])
        && isCreatedNow()
        && tieId == callerId() + '_' + otherId
        && otherId != callerId()
        && exists(pathTo('players', otherId));
    }

    match /follows/{followId} {
      allow read: if isPlayer();
      allow create: if isOwnTie(followId, 'followerId', 'followeeId')
        && !hasBlocked(incoming().followeeId, callerId());
      allow delete: if isCaller(followId.split('_')[0]);
    }

    match /blocks/{blockId} {
      allow get, delete: if isCaller(blockId.split('_')[0]);
      allow list: if isCaller(resource.data.blockerId);
      allow create: if isOwnTie(blockId, 'blockerId', 'blockedId');
    }

    match /countedFollows/{followId} {
      allow get: if isCaller(followId.split('_')[0]);
    }

    match /knownPeople/{listId} {
      allow read: if isCaller(resource.data.ownerId);
    }

    // Games

    function playsIn(game) {
      return isAmong(game.teamA) || isAmong(game.teamB);
    }

    function hasFullTeams(game) {
      let size = teamSizes()[game.mode];
      return game.teamA is list && game.teamA.size() == size
        && game.teamB is list && game.teamB.size() == size
        && game.teamA.concat(game.teamB).toSet().size() == 2 * size
        && game.teamA.concat(game.teamB).join(',').matches('[0-9a-fA-F-]{36}(,[0-9a-fA-F-]{36})*')
        && game.teamA.concat(game.teamB).join('').size() == 2 * size * 36;
    }

    function hasWinner(game) {
      return isWhole(game.scoreA, 0, 200) && isWhole(game.scoreB, 0, 200)
        && game.scoreA != game.scoreB;
    }

    function isRecent(playedAt) {
      return playedAt is timestamp
        && playedAt >= request.time - duration.value(30, 'd')
        && playedAt <= request.time + duration.value(10, 'm');
    }

    match /games/{gameId} {
      allow read: if isPlayer() && (
        resource.data.status == 'Verified'
        || isCaller(resource.data.submittedBy)
        || playsIn(resource.data)
      );
      allow create: if isCaller(incoming().submittedBy)
        && isUuid(gameId)
        && hasFields(
          ['mode', 'submittedBy', 'teamA', 'teamB', 'scoreA', 'scoreB', 'playedAt', 'status', 'createdAt'],
          ['courtName', 'correctionOf']
        )
        && incoming().status == 'Pending'
        && isCreatedNow()
        && isAmong(incoming().teamA)
        && hasFullTeams(incoming())
        && hasWinner(incoming())
        && isRecent(incoming().playedAt)
        && (isUnset('courtName') || isText(incoming().courtName, 0, 60))
        && (isUnset('correctionOf') || isUuid(incoming().correctionOf));

      match /notes/{noteId} {
        allow read: if playsIn(get(pathTo('games', gameId)).data);
      }
    }

    function wereOpponents(game, oneId, otherId) {
      return game.status == 'Verified' && (
        (oneId in game.teamA && otherId in game.teamB)
        || (oneId in game.teamB && otherId in game.teamA)
      );
    }

    match /sportsmanshipRatings/{ratingId} {
      allow read: if isCaller(resource.data.raterId);
      allow create: if isCaller(incoming().raterId)
        && hasFields(['gameId', 'raterId', 'rateeId', 'stars'], [])
        && ratingId == [incoming().gameId, callerId(), incoming().rateeId].join('_')
        && isWhole(incoming().stars, 1, 5)
        && wereOpponents(get(pathTo('games', incoming().gameId)).data, callerId(), incoming().rateeId);
    }

    // Ratings

    match /modeRatings/{ratingId} {
      allow get: if isPlayer();
    }

    match /ratingChanges/{changeId} {
      allow read: if isPlayer();
    }

    match /ratingHistory/{pageId} {
      allow read: if isPlayer();
    }

    match /pairRecords/{pairId} {
      allow get: if isPlayer();
    }

    // Chat

    // A direct conversation's id names its pair, who may look at it before it exists.
    function isInPair(conversationId) {
      return conversationId.split('_').size() == 2 && isAmong(conversationId.split('_'));
    }

    function conversationAt(conversationId) {
      return get(pathTo('conversations', conversationId)).data;
    }

    function canWriteIn(conversation) {
      let ids = conversation.memberIds;
      return isAmong(ids) && (
        conversation.type == 'group'
        || (ids.size() == 2 && !hasBlocked(ids[0], ids[1]) && !hasBlocked(ids[1], ids[0]))
      );
    }

    match /conversations/{conversationId} {
      allow read: if isAmong(resource.data.memberIds);

      match /messages/{messageId} {
        allow read: if isInPair(conversationId) || isAmong(conversationAt(conversationId).memberIds);
        allow create: if isCaller(incoming().senderId)
          && isUuid(messageId)
          && hasFields(['senderId', 'text', 'createdAt'], [])
          && isCreatedNow()
          && isText(incoming().text, 1, 2000)
          && incoming().text.trim() != ''
          && canWriteIn(conversationAt(conversationId));
      }
    }

    function hasKnownWallpaper() {
      return isUnset('wallpaper') || incoming().wallpaper in ['hardwood', 'blacktop', 'net', 'sunset'];
    }

    // A write that arrives late must not mark as read, or hide, a message that came after it.
    function statusCoversLastMessage(entry) {
      return (entry.status == 'read' && entry.readAt >= entry.lastMessageAt)
        || (entry.status == 'hidden' && entry.clearedAt >= entry.lastMessageAt);
    }

    function isOwnViewChange(changed) {
      return changed.hasOnly(['wallpaper', 'readAt', 'clearedAt', 'status'])
        && hasKnownWallpaper()
        && incoming().get('readAt', 0) is number
        && incoming().get('clearedAt', 0) is number
        && (!changed.hasAny(['status']) || statusCoversLastMessage(incoming()));
    }

    match /players/{playerId}/inbox/{conversationId} {
      allow read: if isCaller(playerId);
      allow create: if isCaller(playerId)
        && isInPair(conversationId)
        && hasFields(['wallpaper'], [])
        && hasKnownWallpaper();
      allow update: if isCaller(playerId)
        && isOwnViewChange(incoming().diff(resource.data).affectedKeys());
    }

    // Highlights

    match /highlights/{highlightId} {
      allow get, delete: if isPlayer() && resource == null;
      allow read: if isPlayer() && resource.data.hidden == false;
      allow read, delete: if isCaller(resource.data.ownerId);
      allow create: if isCaller(incoming().ownerId)
        && isUuid(highlightId)
        && hasFields(
          ['ownerId', 'mediaUrl', 'mediaType', 'caption', 'reportCount', 'hidden', 'createdAt'],
          []
        )
        && isCreatedNow()
        && isText(incoming().mediaUrl, 1, 2048)
        && incoming().mediaType in ['image', 'video']
        && isText(incoming().caption, 0, 200)
        && isWhole(incoming().reportCount, 0, 0)
        && incoming().hidden == false;
    }

    function canReport(highlight) {
      return !highlight.hidden && highlight.ownerId != callerId();
    }

    match /highlightReports/{reportId} {
      allow get: if isCaller(reportId.split('_')[1]);
      allow create: if isCaller(incoming().reporterId)
        && hasFields(['highlightId', 'reporterId', 'reason', 'createdAt'], [])
        && reportId == incoming().highlightId + '_' + callerId()
        && isCreatedNow()
        && isText(incoming().reason, 0, 500)
        && canReport(get(pathTo('highlights', incoming().highlightId)).data);
    }

    // Schedule

    function areDates(dates) {
      return dates is list
        && dates.join('').size() == dates.size() * 10
        && dates.join(',').matches('([0-9]{4}-[0-9]{2}-[0-9]{2}(,|$))*');
    }

    // Two years, and a day for hosts whose date is ahead of UTC.
    function isWithinTwoYears(date) {
      return timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]))
        <= request.time + duration.value(731 + 1, 'd');
    }

    function repeatsWeekly(series) {
      return series.weekdays is list && series.weekdays.size() > 0
        && series.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && series.weekdays.toSet().size() == series.weekdays.size()
        && series.startTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && isText(series.timeZone, 1, 60)
        && series.timeZone.matches('UTC|GMT|[A-Z][A-Za-z]+(/[A-Za-z0-9_+-]+){1,2}');
    }

    match /recurringSeries/{seriesId} {
      allow read: if isPlayer();
      allow create, update: if isCaller(incoming().hostId)
        && (resource == null || isCaller(resource.data.hostId))
        && isUuid(seriesId)
        && hasFields(
          ['hostId', 'title', 'court', 'mode', 'weekdays', 'startTime', 'timeZone', 'endDate', 'cancelledDates'],
          []
        )
        && isText(incoming().title, 1, 60)
        && isText(incoming().court, 1, 60)
        && incoming().mode in teamSizes()
        && repeatsWeekly(incoming())
        && areDates([incoming().endDate]) && isWithinTwoYears(incoming().endDate)
        && areDates(incoming().cancelledDates) && incoming().cancelledDates.size() <= 731;
      allow delete: if isPlayer() && (resource == null || isCaller(resource.data.hostId));
    }

    match /occurrences/{occurrenceId} {
      allow read: if isPlayer();
    }

    // Tournaments and money

    match /tournaments/{tournamentId} {
      allow read: if isPlayer();
    }

    match /tournamentEntries/{entryId} {
      allow read: if isPlayer();
    }

    match /tournamentMatches/{matchId} {
      allow read: if isPlayer();
    }

    match /payments/{paymentId} {
      allow read: if isCaller(resource.data.playerId);
    }

    match /payouts/{payoutId} {
      allow read: if isCaller(resource.data.playerId);
    }

    match /payoutAccounts/{playerId} {
      allow get: if isCaller(playerId);
    }
  }
}
