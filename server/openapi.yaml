openapi: 3.0.3
info:
  title: Rallyline API
  version: 0.1.0
  description: |
    `npm run generate` joins the files in `server/openapi/` into `server/openapi.yaml`.

    Before a JSON body is validated, its strings are trimmed (passwords excepted), options are matched
    in any letter case, and unknown fields are dropped. Outside a PATCH, an optional field that is
    null counts as omitted. A create that carries
    the client's `id` is idempotent. A row that the caller cannot see gives 404; one that they can
    see but not change gives 403.

    An operation may set `x-max-body-bytes` (default 262144) and `x-timeout-seconds` (default 15).
    A schema may set `x-error-message`, the text shown when its `pattern` does not match.
    A `date-time` with `x-default-time` also accepts a date alone, and adds that time to it.
tags:
  - name: manual
    description: Streams bytes or serves a page; its handler is not generated.
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '204':
          description: The server can reach its database.
        default: {$ref: '#/components/responses/Error'}
  /auth/signup:
    post:
      operationId: signUp
      description: Fails with `email_taken` (409).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, displayName]
              properties:
                email: {$ref: '#/components/schemas/Email'}
                password: {$ref: '#/components/schemas/NewPassword'}
                displayName: {$ref: '#/components/schemas/Name'}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
      responses:
        '201':
          description: A Bearer token that lasts 180 days, and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      description: Fails with `invalid_credentials` (401).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: {$ref: '#/components/schemas/Email'}
                password: {type: string, format: password, minLength: 1, maxLength: 200}
      responses:
        '200':
          description: A Bearer token that lasts 180 days, and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Error'}
  /auth/magic:
    post:
      operationId: sendMagicLink
      description: |
        Mails a link to `/sign-in/{token}` that works once, for 30 minutes. The answer is the same
        whether or not the address has an account. Fails with `mail_unavailable` (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: {$ref: '#/components/schemas/Email'}
      responses:
        '204':
          description: The mail server accepted the message.
        default: {$ref: '#/components/responses/Error'}
  /auth/magic/verify:
    post:
      operationId: verifyMagicLink
      description: |
        Signs in, creating the account if the address has none. The first proof of an address
        removes the password and the tokens made before it, since a stranger may have chosen them.
        Fails with `link_expired` (401).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkToken'}
      responses:
        '200':
          description: A Bearer token that lasts 180 days, and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logOut
      responses:
        '204':
          description: The request's token is revoked.
        default: {$ref: '#/components/responses/Error'}
  /auth/logout-others:
    post:
      operationId: logOutOthers
      responses:
        '204':
          description: Every token of the user but the request's is revoked.
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getMe
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: {$ref: '#/components/schemas/Name'}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
                isStreamMailEnabled: {type: boolean}
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMe
      description: |
        Also deletes the teams and clubs that have nobody else in them. Fails with `last_coach` or
        `club_owner` (409), whose message names the team or club to hand over first.
      responses:
        '204':
          description: Deleted.
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    put:
      operationId: setPassword
      description: |
        Revokes the user's other tokens. `currentPassword` is needed when the user's
        `isCurrentPasswordRequired` is true. Fails with `wrong_password` (400).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newPassword]
              properties:
                currentPassword: {type: string, format: password, maxLength: 200}
                newPassword: {$ref: '#/components/schemas/NewPassword'}
      responses:
        '204':
          description: Changed.
        default: {$ref: '#/components/responses/Error'}
  /me/export:
    get:
      operationId: exportMe
      responses:
        '200':
          description: The rows that refer to the user, by table, without credentials.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items: {type: object}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMatchClips
      description: The touches or rallies behind a count of the match, in time order and in one page.
      parameters:
        - $ref: '#/components/parameters/StatsFilter'
        - $ref: '#/components/parameters/TeamSideFilter'
        - $ref: '#/components/parameters/PlayerFilter'
        - $ref: '#/components/parameters/RotationFilter'
        - $ref: '#/components/parameters/ZoneFilter'
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/PassQualityFilter'
        - $ref: '#/components/parameters/AttackerFilter'
        - $ref: '#/components/parameters/SetFilter'
        - {name: actionId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The clips.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClipList'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listSeasonClips
      description: The touches or rallies behind a count of the season, newest match first, one match a page.
      parameters:
        - $ref: '#/components/parameters/StatsFilter'
        - $ref: '#/components/parameters/TeamSideFilter'
        - $ref: '#/components/parameters/PlayerFilter'
        - $ref: '#/components/parameters/RotationFilter'
        - $ref: '#/components/parameters/ZoneFilter'
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/PassQualityFilter'
        - $ref: '#/components/parameters/AttackerFilter'
        - name: discipline
          in: query
          description: Defaults to the team's.
          schema: {$ref: '#/components/schemas/Discipline'}
        - name: matchIds
          in: query
          description: Narrows the season to these matches.
          schema: {type: array, maxItems: 50, items: {type: string, format: uuid}}
        - {name: cursor, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The clips.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClipList'}
        default: {$ref: '#/components/responses/Error'}
  /clubs:
    get:
      operationId: listClubs
      description: The clubs whose staff the user is on. `listTeams` has their teams, by `clubId`.
      responses:
        '200':
          description: The clubs in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Club'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createClub
      description: The user becomes its owner and an admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                id: {type: string, format: uuid}
                name: {$ref: '#/components/schemas/Name'}
      responses:
        '201':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
  /clubs/join:
    post:
      operationId: joinClub
      description: Accepts a staff invitation. Fails with `invitation_expired` (404).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkToken'}
      responses:
        '200':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
  /clubs/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getClub
      responses:
        '200':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: renameClub
      description: Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/Name'}
      responses:
        '200':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteClub
      description: Owner only. Its teams carry on without a club.
      responses:
        '204':
          description: Deleted.
        default: {$ref: '#/components/responses/Error'}
  /clubs/{id}/owner:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: transferClub
      description: Owner only. The new owner must be on the staff, and becomes an admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [userId]
              properties:
                userId: {type: string, format: uuid}
      responses:
        '200':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
  /clubs/{id}/teams/{teamId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: teamId
        in: path
        required: true
        schema: {type: string, format: uuid}
    put:
      operationId: addClubTeam
      description: |
        The user must be on the staff of both the club and the team, so a team joins only through
        one of its own coaches. Fails with `team_in_club` (409).
      responses:
        '204':
          description: Added.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeClubTeam
      description: Club admins only. The team carries on without a club.
      responses:
        '204':
          description: Removed.
        default: {$ref: '#/components/responses/Error'}
  /clubs/{id}/staff/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateClubStaff
      description: Admins only, and never on themselves or the owner.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: {$ref: '#/components/schemas/ClubRole'}
      responses:
        '200':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeClubStaff
      description: |
        Admins remove staff, and staff leave by their own id; the owner stays. Memberships of the
        club's teams do not change.
      responses:
        '204':
          description: Removed.
        default: {$ref: '#/components/responses/Error'}
  /clubs/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: inviteClubStaff
      description: |
        Admins only. Mails a link to `/club-invite/{token}` that works once, for 14 days, and
        replaces an earlier one to that address. Fails with `mail_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role]
              properties:
                email: {$ref: '#/components/schemas/Email'}
                role: {$ref: '#/components/schemas/ClubRole'}
      responses:
        '201':
          description: The club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Club'}
        default: {$ref: '#/components/responses/Error'}
  /club-invitations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeClubInvitation
      description: Admins only.
      responses:
        '204':
          description: Revoked.
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMatchComments
      summary: List the comments on a match that the user may read
      responses:
        '200':
          description: The comments in the order of the video, in one page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createComment
      summary: Comment on a rally or a touch
      description: |
        Staff may address the team or any player. A member with a confirmed link may address that
        athlete, and a confirmed player the team too. Fails with `unknown_moment` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewComment'}
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listTeamComments
      summary: List the comments in a team that the user may read
      parameters:
        - name: isPersonal
          in: query
          description: Selects the comments to a player, or those to the team.
          schema: {type: boolean}
        - {name: cursor, in: query, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: Up to 20 comments, the most recently active first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentList'}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getComment
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteComment
      summary: Delete a comment with its replies (author or staff)
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}/view:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: markCommentViewed
      summary: Record that the user has read a comment and its replies
      responses:
        '204': {description: Recorded.}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}/replies:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createReply
      summary: Reply to a comment
      description: For whoever could have written the comment. Fails with `too_many_replies` (409) after 100.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                id: {type: string, format: uuid}
                text: {$ref: '#/components/schemas/CommentText'}
      responses:
        '201':
          description: The comment with all its replies.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
  /replies/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteReply
      summary: Delete a reply (author or staff)
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /actions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateAction
      summary: Change or confirm a touch (staff)
      description: The type, team and player that the body leaves out are confirmed. An empty body also
        confirms a point or error.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ActionUpdate'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAction
      summary: State that a touch is not one (staff)
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /rallies/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateRally
      summary: Change a rally, or with an empty body confirm that it is one (staff)
      description: New bounds drop the touches outside them. 409 `rally_overlap`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RallyUpdate'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteRally
      summary: State that a rally is not one (staff)
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /rallies/{id}/actions:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createAction
      summary: Add a touch (staff)
      description: The rally grows by up to 15 s to include it. It replaces a touch by the same team
        within 0.25 s.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewAction'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /rallies/{id}/split:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: splitRally
      summary: Divide a rally in two (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RallySplit'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /rallies/{id}/merge:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: mergeRallies
      summary: Join a rally and the next one (staff)
      description: 409 `not_next_rally`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RallyMerge'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/downtime:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: markDowntime
      summary: State that a pause holds no rally (staff)
      description: 409 `rally_overlap`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VideoSpan'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/home-end:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setHomeEnd
      summary: State which end our team has at one moment (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HomeEnd'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/court:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setCourt
      summary: Mark the court and the net (staff)
      description: A worker then detects the rallies again while `isReprocessing` is true. 400
        `impossible_court`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CourtOutline'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/sets/{setNo}/lineup:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: setNo, in: path, required: true, schema: {$ref: '#/components/schemas/SetNumber'}}
    put:
      operationId: setLineup
      summary: State our starting six of an indoor set (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LineupInput'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/set-scores:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setFinalScores
      summary: State the final scores of one or more sets (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FinalScores'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/jerseys/{jersey}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: jersey, in: path, required: true, schema: {$ref: '#/components/schemas/Jersey'}}
    put:
      operationId: assignJersey
      summary: Give every touch with a detected number to one player (staff)
      description: A libero who gets a number that is not on the roster keeps it in later matches.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/JerseyAssignment'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/clusters/{clusterId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: clusterId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: nameCluster
      summary: Give every touch of an unnamed group to one player (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClusterNaming'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /corrections/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: undoCorrection
      summary: Undo a correction (staff)
      description: Rallies and touches that return have their old ids, and their clips return to their reels.
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/heatmap:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHeatmap
      parameters:
        - {name: kind, in: query, required: true, schema: {$ref: '#/components/schemas/HeatmapKind'}}
        - $ref: '#/components/parameters/TeamSideFilter'
        - $ref: '#/components/parameters/PlayerFilter'
        - $ref: '#/components/parameters/SetFilter'
        - $ref: '#/components/parameters/PassQualityFilter'
        - name: includeSeason
          in: query
          description: Adds the same map over every set of the team's matches in this discipline.
          schema: {type: boolean}
      responses:
        '200':
          description: The map.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Heatmap'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/highlights:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMatchHighlights
      summary: Get the automatic highlights of a match, or of one player in it
      parameters:
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The best moments, in time order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchMoments'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/highlights:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listHighlights
      summary: List the automatic highlights of a team's matches, or of one player in them
      parameters:
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
        - {name: cursor, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A few matches that have video, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchMomentsList'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/moments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMoments
      summary: List the team's touches that a reel can be built from
      parameters:
        - {name: matchId, in: query, schema: {type: string, format: uuid}}
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
        - {name: type, in: query, schema: {$ref: '#/components/schemas/ActionType'}}
        - {name: outcome, in: query, schema: {type: string, enum: [point, error, continue]}}
        - {name: cursor, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A few matches that have video, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchMomentsList'}
        default: {$ref: '#/components/responses/Error'}
  /stills/{token}/{name}:
    get:
      operationId: getStill
      summary: Download the frame of a touch, cropped to 16:9 around its player
      description: Take the URL from a moment. The token's user must still be a member of the team.
      tags: [manual]
      security: []
      x-timeout-seconds: 60
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^[0-9a-f-]{36}\.jpg$'}
      responses:
        '200':
          description: The picture
          content:
            image/jpeg: {}
        default: {$ref: '#/components/responses/Error'}
  /sign-in/{target}:
    get:
      operationId: getSignInPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /join/{target}:
    get:
      operationId: getJoinPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /club-invite/{target}:
    get:
      operationId: getClubInvitePage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /team/{target}:
    get:
      operationId: getTeamPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /scorer/{target}:
    get:
      operationId: getScorerPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /assets/{name}:
    get:
      operationId: getPageAsset
      tags: [manual]
      security: []
      parameters:
        - {name: name, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: A font or picture that the pages use.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      security: []
      responses:
        '200':
          description: The paths that iOS opens in the app. Empty until `APPLE_APP_ID` is set.
          content:
            application/json:
              schema: {type: object}
        default: {$ref: '#/components/responses/Error'}
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      security: []
      responses:
        '200':
          description: The app that Android lets open links. Empty until `ANDROID_PACKAGE` is set.
          content:
            application/json:
              schema: {type: array, items: {type: object}}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/summary:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMatchSummary
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchSummary'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/score-sheet:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getScoreSheet
      parameters:
        - $ref: '#/components/parameters/SetFilter'
      responses:
        '200':
          description: Both teams' box scores.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScoreSheet'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/score-sheet/export:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: exportScoreSheet
      parameters:
        - {name: format, in: query, required: true, schema: {type: string, enum: [csv, pdf]}}
        - $ref: '#/components/parameters/SetFilter'
        - name: utcOffsetMinutes
          in: query
          description: The offset at which the PDF prints the match's date.
          schema: {type: integer, minimum: -840, maximum: 840}
      responses:
        '200':
          description: The score sheet as a file.
          content:
            text/csv:
              schema: {type: string, format: binary}
            application/pdf:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /matches:
    get:
      operationId: listMatches
      summary: List the matches of the caller's teams
      parameters:
        - {name: teamId, in: query, schema: {type: string, format: uuid}}
        - {name: season, in: query, schema: {type: string, maxLength: 100}}
        - name: status
          in: query
          description: One status, or several separated by commas.
          explode: false
          schema: {type: array, maxItems: 6, items: {$ref: '#/components/schemas/MatchStatus'}}
        - name: search
          in: query
          description: Every word must occur in the opponent, the location or the team's name.
          schema: {type: string, maxLength: 100}
        - name: upcoming
          in: query
          description: >-
            True lists only the upcoming matches, soonest first: those that are scheduled and dated
            no more than three hours ago. False lists all others. Unless true, the order is newest
            first.
          schema: {type: boolean}
        - {name: cursor, in: query, schema: {type: string, maxLength: 200}}
        - {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 100, default: 30}}
      responses:
        '200':
          description: One page of matches
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createMatch
      summary: Create a match (staff and members who may film)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewMatch'}
      responses:
        '201':
          description: The match
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMatch
      summary: Get a match
      responses:
        '200':
          description: The match
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMatch
      summary: Edit a match (staff)
      description: >-
        A new discipline without a format sets that discipline's default format. A new discipline or
        format recomputes the rallies of an analysed match from its stored observations.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MatchUpdate'}
      responses:
        '200':
          description: The match
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMatch
      summary: Delete a match with its rallies, actions, playlists and video (staff)
      description: A member who may film can also delete a match that they created, while it is `scheduled`.
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/analysis:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restartAnalysis
      summary: Retry a failed analysis, or analyse a ready match again (staff)
      description: Changes nothing while the match is processing. 409 `no_video` until its video has arrived.
      responses:
        '202':
          description: The match, now processing
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
  /media/{token}/{name}:
    get:
      operationId: getMedia
      summary: Download a match's video, thumbnail, live playlist or live segment
      description: Take the URL from a match. The token's user must still be a member of the match's team.
      tags: [manual]
      security: []
      x-timeout-seconds: 14400
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^(live\.m3u8|[0-9a-f-]{36}\.(mp4|jpg|ts))$'}
        - {name: Range, in: header, schema: {type: string}}
      responses:
        '200':
          description: The whole file
          content:
            '*/*': {}
        '206':
          description: The requested byte range
          content:
            '*/*': {}
        '416': {description: The range lies outside the file}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMembers
      description: Staff see every member, newest first; other members see only themselves.
      responses:
        '200':
          description: The members in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Member'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateMember
      description: Staff only, and never on themselves. Only an admin makes or changes an admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                role: {$ref: '#/components/schemas/MemberRole'}
                canFilm: {type: boolean}
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeMember
      description: Staff remove a member; any member leaves by their own id. Fails with `last_coach` (409).
      responses:
        '204':
          description: Removed.
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/members/{userId}/athletes:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: setAthleteLinks
      description: |
        Replaces the roster entries that a member is (a player, at most one) or follows. Links that
        staff set are confirmed, so staff confirm a member by sending that member's own choice.
        Links that members add for themselves are unconfirmed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [playerIds]
              properties:
                playerIds:
                  type: array
                  maxItems: 10
                  uniqueItems: true
                  items: {type: string, format: uuid}
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Error'}
  /players/{id}/stats:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPlayerStats
      summary: Get a player's season totals, figures by match and personal bests
      responses:
        '200':
          description: The figures of the season's matches in which the player has a touch.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerStats'}
        default: {$ref: '#/components/responses/Error'}
  /players/{id}/report:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPlayerReport
      summary: Get a player's personal report (staff and confirmed links)
      description: Computed from the current statistics. An erased player has none.
      parameters:
        - name: matchId
          in: query
          description: One of the matches in the player's stats. Defaults to the whole season.
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/players:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listPlayers
      parameters:
        - name: includeArchived
          in: query
          description: Adds removed players, whom old matches still name.
          schema: {type: boolean}
      responses:
        '200':
          description: The players in one page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPlayer
      description: Staff only. Fails with `jersey_taken` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewPlayer'}
      responses:
        '201':
          description: The player.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Player'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/players/batch:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createPlayers
      description: |
        Staff only. Adds all of the players or none. Fails with `jersey_taken` (409) on the field
        `players.<index>.jersey`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [players]
              properties:
                players:
                  type: array
                  minItems: 1
                  maxItems: 100
                  items: {$ref: '#/components/schemas/NewPlayer'}
      responses:
        '201':
          description: The players in one page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlayerList'}
        default: {$ref: '#/components/responses/Error'}
  /players/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPlayer
      responses:
        '200':
          description: The player.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Player'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updatePlayer
      description: Staff only. Fails with `jersey_taken` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: {$ref: '#/components/schemas/Name'}
                jersey: {$ref: '#/components/schemas/Jersey'}
                position: {$ref: '#/components/schemas/Position'}
      responses:
        '200':
          description: The player.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Player'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: archivePlayer
      description: Staff only. Takes the player off the roster and frees the jersey; their stats stay.
      responses:
        '204':
          description: Archived.
        default: {$ref: '#/components/responses/Error'}
  /players/{id}/erasure:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: erasePlayer
      description: |
        Staff only. Archives the player, replaces the name with "Former player" and removes their
        reports, their comments and every member's link to them. Their touches still count in the
        team's totals.
      responses:
        '204':
          description: Erased.
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/playlists:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listPlaylists
      summary: List a match's playlists
      responses:
        '200':
          description: The saved playlists, newest first, then the ready-made ones that have clips.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Playlist'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPlaylist
      summary: Save a playlist (staff)
      description: 409 `too_many_playlists` when the match has 50.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewPlaylist'}
      responses:
        '201':
          description: The playlist
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Playlist'}
        default: {$ref: '#/components/responses/Error'}
  /playlists/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updatePlaylist
      summary: Rename a saved playlist, or replace and reorder its rallies (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlaylistUpdate'}
      responses:
        '200':
          description: The playlist
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Playlist'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePlaylist
      summary: Delete a saved playlist (staff)
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/rallies:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listRallies
      description: Every rally of the match in time order, in one page. Empty until an analysis has finished.
      responses:
        '200':
          description: The rallies.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Rally'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createRally
      summary: Add a rally (staff)
      description: 409 `rally_overlap`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewRally'}
      responses:
        '200': {$ref: '#/components/responses/Corrected'}
        default: {$ref: '#/components/responses/Error'}
  /reels:
    get:
      operationId: listReels
      summary: List reels, newest first
      description: Staff see all of a team's reels. A confirmed player or parent sees their athlete's.
      parameters:
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
        - {name: isOwn, in: query, description: Only the caller's own., schema: {type: boolean}}
        - {name: cursor, in: query, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: One page of reels
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReelList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createReel
      summary: Create a draft (staff; a confirmed player or parent, from their athlete's touches)
      description: 409 `too_many_reels` when the caller has 200 in the team.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReelInput'}
      responses:
        '201':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
  /reels/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReel
      summary: Get a reel
      responses:
        '200':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: saveReel
      summary: Create a reel, or replace one (its owner or staff)
      description: A replaced reel loses its video and is a draft again.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReelInput'}
      responses:
        '200':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteReel
      summary: Delete a reel with its video (its owner or staff)
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /reels/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReelClips
      summary: List a reel's clips, in order and as trimmed
      responses:
        '200':
          description: Every clip
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Moment'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /reels/{id}/render:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: renderReel
      summary: Render a draft, or retry a failed reel (its owner or staff)
      description: Changes nothing while the reel is rendering or ready. 409 `no_clips` when it has lost
        every clip.
      responses:
        '202':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/reels:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMatchReels
      summary: List the reels that would lose clips if the match were deleted
      responses:
        '200':
          description: Every such reel that the caller can see
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/MatchReel'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /reel-media/{token}/{name}:
    get:
      operationId: getReelMedia
      summary: Download a reel's current video or poster
      description: Take the URL from a reel. The token's user must still be able to see the reel.
      tags: [manual]
      security: []
      x-timeout-seconds: 14400
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^[0-9a-f-]{36}\.(mp4|jpg)$'}
        - {name: Range, in: header, schema: {type: string}}
      responses:
        '200':
          description: The whole file
          content:
            '*/*': {}
        '206':
          description: The requested byte range
          content:
            '*/*': {}
        '416': {description: The range lies outside the file}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/review:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReview
      summary: Get what a match needs checked, and its corrections (staff)
      description: 409 `not_analyzed` until the match has an analysis.
      responses:
        '200':
          description: The review
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Error'}
  /portraits/{token}/{name}:
    parameters:
      - $ref: '#/components/parameters/PictureToken'
      - $ref: '#/components/parameters/PictureName'
    get:
      operationId: getPortrait
      summary: Download the picture of the player who made a touch
      description: Take the URL from a review. The token's user must still be a member of the team.
      tags: [manual]
      security: []
      x-timeout-seconds: 60
      responses:
        '200': {$ref: '#/components/responses/Picture'}
        default: {$ref: '#/components/responses/Error'}
  /setup-frames/{token}/{name}:
    parameters:
      - $ref: '#/components/parameters/PictureToken'
      - $ref: '#/components/parameters/PictureName'
    get:
      operationId: getSetupFrame
      summary: Download the frame on which our side and the court are marked
      description: Take the URL from a review. The token's user must still be a member of the team.
      tags: [manual]
      security: []
      x-timeout-seconds: 60
      responses:
        '200': {$ref: '#/components/responses/Picture'}
        default: {$ref: '#/components/responses/Error'}
  /scorer/join:
    post:
      operationId: joinAsScorer
      description: |
        Lets a team member keep score for the session whose QR code they scanned. Fails with
        `unknown_scorer_token` (404), which covers other teams' codes and sessions that have not
        reached the server yet, or with `scoring_ended` (410).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkToken'}
      responses:
        '200':
          description: The match to score.
          content:
            application/json:
              schema:
                type: object
                required: [matchId, teamId]
                properties:
                  matchId: {type: string, format: uuid}
                  teamId: {type: string, format: uuid}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/score:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getScore
      parameters:
        - name: afterSeq
          in: query
          description: Leaves out the events up to this one. The score always counts them all.
          schema: {type: integer, minimum: 0, maximum: 10000}
      responses:
        '200':
          description: The score.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Score'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/score-events:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createScoreEvent
      description: |
        For members who may film, and those who joined as scorers. Taps made up to 5 minutes after
        the session ended are accepted for 7 days; later ones fail with `scoring_ended` (410).
        Discarding the session deletes its events.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewScoreEvent'}
      responses:
        '201':
          description: Stored, now or by an earlier request with this `id`. `events` starts at this event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Score'}
        '409':
          description: |
            Not stored. `seq_conflict`: `seq` is not above `lastSeq`, and the scorer may apply the
            tap again with a later one. `duplicate_point`: another user scored the same point within
            8 seconds of this tap, so it should be dropped. `score.events` lists every event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScoreConflict'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/analytics:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTeamAnalytics
      description: Every role but parent.
      responses:
        '200':
          description: The season's trends, rotations, strengths and weaknesses.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamAnalytics'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/score-sheet:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSeasonScoreSheet
      responses:
        '200':
          description: The season's box scores.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SeasonScoreSheet'}
        default: {$ref: '#/components/responses/Error'}
  /clubs/{id}/dashboard:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getClubDashboard
      description: The club's staff only.
      parameters:
        - name: season
          in: query
          description: Only the teams with this season label.
          schema: {type: string, maxLength: 100}
      responses:
        '200':
          description: The figures of each team and of the whole club.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClubDashboard'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/sessions:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createSession
      summary: Start the session that carries a match's video (staff and members who may film)
      description: >-
        A match has one session. A new one replaces a session that has no chunks or whose video was
        unreadable; otherwise the answer is 409 `match_has_video`. 413 `video_too_large` or
        `video_too_long` when the declared size exceeds 4 GiB or 3 hours, and `team_storage_full`
        when the team has no room for it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewSession'}
      responses:
        '201':
          description: The session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSession
      summary: Get a session
      responses:
        '200':
          description: The session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSession
      summary: Report the camera's state
      description: >-
        Optional, since a first chunk implies `capturing` and finishing implies `ended`. It lets
        viewers see an interruption or the end at once. A report after the phone has ended the
        session changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [state]
              properties:
                state: {$ref: '#/components/schemas/CameraState'}
      responses:
        '200':
          description: The session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: discardSession
      summary: Cancel an upload or discard a recording
      description: >-
        Deletes the chunks and returns the match to `scheduled`. 409 `session_finished` once the
        video has reached the Library; deleting the match removes it then.
      responses:
        '204': {description: Discarded}
        default: {$ref: '#/components/responses/Error'}
  /sessions/{id}/chunks/{n}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putChunk
      summary: Store one chunk
      description: >-
        Chunks may arrive in any order and more than once. The answer comes after the bytes are
        synced to disk. 409 `chunk_conflict` when `n` already holds other bytes, and
        `session_finished` for a new chunk after a successful finish. 413 `video_too_large`,
        `video_too_long` or `team_storage_full`; the session can still be finished with the chunks
        stored so far.
      tags: [manual]
      x-max-body-bytes: 67108864
      x-timeout-seconds: 900
      parameters:
        - name: n
          in: path
          required: true
          description: The chunk's index in the session, counted from 0 across all files.
          schema: {type: integer, minimum: 0, maximum: 9999}
        - {name: fileIndex, in: query, schema: {type: integer, minimum: 0, maximum: 9999, default: 0}}
        - name: isFileEnd
          in: query
          description: True on the last chunk of a file. A camera file is packaged as soon as it is complete.
          schema: {type: boolean, default: false}
        - name: capturedAt
          in: query
          description: When the camera started this chunk's file, on the server's clock.
          schema: {type: string, format: date-time}
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: The chunk is stored
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChunkReceipt'}
        default: {$ref: '#/components/responses/Error'}
  /sessions/{id}/finish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: finishSession
      summary: End a session and start processing
      description: Idempotent. 413 `video_too_long` when an upload lasts over 3 hours, which also fails
        the match.
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [chunkCount]
              properties:
                chunkCount: {type: integer, minimum: 0, maximum: 10000}
      responses:
        '200':
          description: The session, now `uploaded`
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        '409':
          description: Chunks are missing. The session is `ended`; send them and finish again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MissingChunksError'}
        default: {$ref: '#/components/responses/Error'}
  /share-links:
    get:
      operationId: listShareLinks
      summary: List unexpired share links, newest first
      description: Staff get every link of their teams; players and parents get their own.
      parameters:
        - {name: teamId, in: query, schema: {type: string, format: uuid}}
        - {name: targetId, in: query, schema: {type: string, format: uuid}}
        - {name: cursor, in: query, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: A page of links
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/ShareLink'}}
                  nextCursor: {type: string, format: date-time, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createShareLink
      summary: Publish a match, a reel or a stat card
      description: |
        Staff share anything of their team. A confirmed player or parent shares their athlete's
        reels and stat cards. 409 `reel_not_ready` until a reel has been rendered.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewShareLink'}
      responses:
        '201':
          description: The link
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLink'}
        default: {$ref: '#/components/responses/Error'}
  /share-links/{id}:
    delete:
      operationId: revokeShareLink
      summary: Revoke a link (its creator or staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The link and its media no longer work}
        default: {$ref: '#/components/responses/Error'}
  /players/{id}/stat-card:
    get:
      operationId: getStatCard
      summary: Get a stat card without publishing it (staff, or the athlete's confirmed family)
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StatCardMatch'
      responses:
        '200':
          description: The card
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StatCard'}
        default: {$ref: '#/components/responses/Error'}
  /stat-cards/{token}/{name}:
    get:
      operationId: getStatCardImage
      summary: Download a stat card's picture
      description: Take the URL from a stat card. The token's user must still be able to share the card.
      tags: [manual]
      security: []
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - {name: name, in: path, required: true, schema: {type: string}}
        - $ref: '#/components/parameters/StatCardMatch'
      responses:
        '200':
          description: A picture of 1200×720
          content:
            image/jpeg: {}
        default: {$ref: '#/components/responses/Error'}
  /shares/{token}:
    get:
      operationId: getSharePreview
      summary: Describe what a link shows
      security: []
      parameters:
        - $ref: '#/components/parameters/ShareToken'
      responses:
        '200':
          description: The link's preview
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SharePreview'}
        default: {$ref: '#/components/responses/Error'}
  /shares/{token}/target:
    get:
      operationId: getShareTarget
      summary: Find a link's target in the app
      description: 404 unless the user could open the target without the link.
      parameters:
        - $ref: '#/components/parameters/ShareToken'
      responses:
        '200':
          description: The target
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareTarget'}
        default: {$ref: '#/components/responses/Error'}
  /shares/{token}/status:
    get:
      operationId: getShareStatus
      summary: Report what has changed, for a link's page to poll
      security: []
      parameters:
        - $ref: '#/components/parameters/ShareToken'
        - name: afterSeq
          in: query
          description: The `lastSeq` of the scoreboard that the page shows.
          schema: {type: integer, minimum: 0}
      responses:
        '200':
          description: The status
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareStatus'}
        default: {$ref: '#/components/responses/Error'}
  /share-media/{token}/{name}:
    get:
      operationId: getShareMedia
      summary: Download a file of a link's target
      description: The link is checked on every request, and again after each MiB of a response.
      tags: [manual]
      security: []
      x-timeout-seconds: 14400
      parameters:
        - $ref: '#/components/parameters/ShareToken'
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^(live\.m3u8|[0-9a-f-]{1,36}\.(mp4|jpg|ts))$'}
        - {name: Range, in: header, schema: {type: string}}
      responses:
        '200':
          description: The whole file
          content:
            '*/*': {}
        '206':
          description: The requested byte range
          content:
            '*/*': {}
        '416': {description: The range lies outside the file}
        default: {$ref: '#/components/responses/Error'}
  /s/{target}:
    get:
      operationId: getSharePage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/SharePage'}
        '404': {$ref: '#/components/responses/SharePage'}
        default: {$ref: '#/components/responses/Error'}
  /watch/{target}:
    get:
      operationId: getSharePageInBrowser
      summary: The page of `/s/{target}`, at a path that never opens the app
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/SharePage'}
        '404': {$ref: '#/components/responses/SharePage'}
        default: {$ref: '#/components/responses/Error'}
  /scripts/{name}:
    get:
      operationId: getPageScript
      tags: [manual]
      security: []
      parameters:
        - {name: name, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: A script of the share pages.
          content:
            text/javascript: {}
        default: {$ref: '#/components/responses/Error'}
  /streams:
    get:
      operationId: listStreams
      description: |
        The live streams of the user's teams, then the scheduled ones by start time. A scheduled
        stream stays listed for 3 hours after its start time, since matches run late.
      responses:
        '200':
          description: The streams in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Stream'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/schedule:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: scheduleStream
      description: |
        Staff only. Schedules or moves the match's stream and mails the team, with a calendar file.
        Fails with `start_time_passed` (400) or `match_started` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [scheduledAt]
              properties:
                scheduledAt: {type: string, format: date-time}
      responses:
        '200':
          description: The stream.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Stream'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: cancelStream
      description: Staff only. Mails the team; the match stays.
      responses:
        '204':
          description: Cancelled.
        default: {$ref: '#/components/responses/Error'}
  /teams:
    get:
      operationId: listTeams
      description: Every team that the user can open, those of their clubs included, newest first.
      responses:
        '200':
          description: All teams in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Team'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTeam
      description: The user becomes its coach. With `clubId`, they must be on that club's staff.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, discipline, season]
              properties:
                id: {type: string, format: uuid}
                clubId: {type: string, format: uuid}
                name: {$ref: '#/components/schemas/Name'}
                discipline: {$ref: '#/components/schemas/Discipline'}
                season: {$ref: '#/components/schemas/Season'}
      responses:
        '201':
          description: The team.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        default: {$ref: '#/components/responses/Error'}
  /teams/join:
    post:
      operationId: joinTeam
      description: |
        A member keeps the role that they have. Follow with `setAthleteLinks` to pick a roster entry.
        Fails with `unknown_invite_code` (404).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode, role]
              properties:
                inviteCode:
                  type: string
                  description: Letter case, spaces and dashes are ignored.
                  minLength: 1
                  maxLength: 32
                role: {type: string, enum: [player, parent]}
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTeam
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateTeam
      description: Staff only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: {$ref: '#/components/schemas/Name'}
                discipline: {$ref: '#/components/schemas/Discipline'}
                season: {$ref: '#/components/schemas/Season'}
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteTeam
      description: Deletes its roster and matches too. Staff only; admins only for a club's team.
      responses:
        '204':
          description: Deleted.
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/invite-code:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: regenerateInviteCode
      description: Staff only. The previous code and its links stop working.
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: inviteToTeam
      description: Staff only. Mails the invite code and link. Fails with `mail_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [emails]
              properties:
                emails:
                  type: array
                  minItems: 1
                  maxItems: 50
                  items: {$ref: '#/components/schemas/Email'}
      responses:
        '204':
          description: The mail server accepted the messages.
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/seasons:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createSeason
      description: |
        Staff only. Creates a team in the same club with this team's staff, the chosen players, and
        the members whose link to those players is confirmed. This team stays as it is.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [season]
              properties:
                id: {type: string, format: uuid}
                season: {$ref: '#/components/schemas/Season'}
                name: {$ref: '#/components/schemas/Name'}
                playerIds:
                  type: array
                  description: The players who return. Defaults to the whole roster.
                  maxItems: 100
                  items: {type: string, format: uuid}
      responses:
        '201':
          description: The team.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    StatsFilter:
      name: stats
      in: query
      required: true
      schema: {type: array, minItems: 1, maxItems: 32, items: {$ref: '#/components/schemas/Stat'}}
    TeamSideFilter:
      name: teamSide
      in: query
      description: Defaults to `home`.
      schema: {$ref: '#/components/schemas/TeamSide'}
    PlayerFilter: {name: player, in: query, schema: {$ref: '#/components/schemas/PlayerKey'}}
    RotationFilter: {name: rotation, in: query, schema: {type: integer, minimum: 1, maximum: 6}}
    ZoneFilter:
      name: zone
      in: query
      description: Where an attack was hit from, a set went, or a serve landed.
      schema: {type: integer, minimum: 1, maximum: 9}
    DirectionFilter: {name: direction, in: query, schema: {$ref: '#/components/schemas/AttackDirection'}}
    PassQualityFilter: {name: passQuality, in: query, schema: {$ref: '#/components/schemas/PassQuality'}}
    AttackerFilter:
      name: attacker
      in: query
      description: The player whom a set went to.
      schema: {$ref: '#/components/schemas/PlayerKey'}
    LinkTarget:
      name: target
      in: path
      required: true
      description: The token, invite code or id that the app needs.
      schema: {type: string}
    SetFilter:
      name: setNo
      in: query
      description: One set instead of the whole match.
      schema: {type: integer, minimum: 1, maximum: 99}
    UserId:
      name: userId
      in: path
      required: true
      schema: {type: string, format: uuid}
    PictureToken: {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
    PictureName:
      name: name
      in: path
      required: true
      schema: {type: string, pattern: '^[0-9a-f-]{36}\.jpg$'}
    ShareToken:
      name: token
      in: path
      required: true
      description: The last segment of a link's `url`. An expired, revoked or unknown one gets 404
        `link_unavailable`.
      schema: {type: string}
    StatCardMatch:
      name: matchId
      in: query
      description: The match that the card covers. Without it, the card covers the season.
      schema: {type: string, format: uuid}
  responses:
    Error:
      description: |
        Codes common to all operations: `invalid_request` (400), `unauthenticated` (401),
        `forbidden` (403), `not_found` (404), `too_large` (413), `rate_limited` (429),
        `internal` (500) and `timeout` (503).
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Corrected:
      description: The match has been interpreted again. 409 `not_analyzed` until it has an analysis.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/CorrectionResult'}
    LinkPage:
      description: A page that opens the same path in the app, or says that the link is incomplete (404).
      content:
        text/html:
          schema: {type: string}
    Picture:
      description: The picture
      content:
        image/jpeg: {}
    SharePage:
      description: The link's target, or a page that says that the link no longer works (404).
      content:
        text/html:
          schema: {type: string}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string, description: Stable identifier for clients to branch on.}
        message: {type: string, description: Text for the user.}
        fieldErrors:
          type: object
          description: Text for the user by field path, such as `jersey` or `players.2.name`.
          additionalProperties: {type: string}
    Discipline:
      type: string
      enum: [indoor, beach]
    TeamSide:
      type: string
      description: Our team is always `home`.
      enum: [home, away]
    Email:
      type: string
      description: Letter case is ignored.
      maxLength: 254
      pattern: "^[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+$"
      x-error-message: Enter an email address like name@example.com
      example: morgan@example.com
    NewPassword:
      type: string
      format: password
      minLength: 8
      maxLength: 72
    Name:
      type: string
      minLength: 1
      maxLength: 80
    TimeZone:
      type: string
      description: IANA name, such as `America/Chicago`. Mail gives times in this zone.
      minLength: 1
      maxLength: 64
    LinkToken:
      type: object
      required: [token]
      properties:
        token: {type: string, minLength: 1, maxLength: 128}
    Authentication:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - timeZone
        - isStreamMailEnabled
        - hasPassword
        - isCurrentPasswordRequired
        - createdAt
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        timeZone: {type: string}
        isStreamMailEnabled: {type: boolean}
        hasPassword: {type: boolean}
        isCurrentPasswordRequired:
          type: boolean
          description: False without a password, and for an hour after signing in by link.
        createdAt: {type: string, format: date-time}
    ClipList:
      type: object
      required: [items, total, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Clip'}}
        total: {type: integer, description: The count over all pages.}
        nextCursor: {type: string, format: uuid, nullable: true}
    PlayerKey:
      type: string
      description: A participant's `key`.
      pattern: '^[a-z0-9-]{1,64}$'
      x-go-type: stats.PlayerKey
    AttackDirection:
      type: string
      x-go-type: stats.Direction
      enum: [cross, middle, line]
    PassQuality:
      type: string
      description: 'The ball before a set: a reception rated 3, 2, or lower, or any other ball.'
      x-go-type: stats.PassQuality
      enum: [perfect, good, poor, transition]
    Clip:
      type: object
      description: A stretch of a match's video that shows one touch with its build-up, or one rally.
      x-go-type: stats.Clip
      required:
        [
          id,
          matchId,
          rallyId,
          actionId,
          actionType,
          teamSide,
          title,
          startMs,
          endMs,
          tMs,
          setNo,
          pointsHome,
          pointsAway,
          opponent,
          isFlagged
        ]
      properties:
        id: {type: string, format: uuid, description: '`actionId`, or `rallyId` for a whole rally.'}
        matchId: {type: string, format: uuid}
        rallyId: {type: string, format: uuid}
        actionId: {type: string, format: uuid, nullable: true}
        actionType: {type: string, nullable: true, enum: [serve, pass, set, attack, block, dig, null]}
        teamSide: {$ref: '#/components/schemas/TeamSide'}
        title: {type: string, example: 'Kill · #7 Okafor'}
        startMs: {type: integer}
        endMs: {type: integer, description: May pass the end of the video.}
        tMs: {type: integer, description: 'Video time of the touch, or of the serve.'}
        setNo: {type: integer}
        pointsHome: {type: integer}
        pointsAway: {type: integer}
        opponent: {type: string}
        isFlagged: {type: boolean}
    ClubRole:
      type: string
      description: An admin manages the club and all its teams; a coach can view them.
      enum: [admin, coach]
    Club:
      type: object
      required: [id, name, ownerId, role, staff, invitations]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ownerId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/ClubRole'}
        staff: {type: array, items: {$ref: '#/components/schemas/ClubStaffMember'}}
        invitations:
          type: array
          description: Open invitations. Empty unless the user is an admin.
          items: {$ref: '#/components/schemas/ClubInvitation'}
    ClubStaffMember:
      type: object
      required: [userId, displayName, email, role, teamIds]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/ClubRole'}
        teamIds:
          type: array
          description: The club's teams that this person coaches.
          items: {type: string, format: uuid}
    ClubInvitation:
      type: object
      required: [id, email, role, expiresAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        role: {$ref: '#/components/schemas/ClubRole'}
        expiresAt: {type: string, format: date-time}
    CommentText: {type: string, minLength: 1, maxLength: 1000}
    NewComment:
      type: object
      required: [rallyId, text]
      properties:
        id: {type: string, format: uuid}
        rallyId: {type: string, format: uuid}
        actionId: {type: string, format: uuid, nullable: true, description: Defaults to the whole rally.}
        playerId: {type: string, format: uuid, nullable: true, description: Defaults to the whole team.}
        text: {$ref: '#/components/schemas/CommentText'}
    CommentAuthor:
      type: object
      required: [name, role]
      properties:
        name: {type: string}
        role:
          type: string
          nullable: true
          description: A `MemberRole`, or null for someone who is not a member of the team.
    Reply:
      type: object
      required: [id, author, text, createdAt, canDelete]
      properties:
        id: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/CommentAuthor'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
        canDelete: {type: boolean}
    CommentClip:
      type: object
      description: |
        The stretch of video that a comment is about. Its times never change. The other fields follow
        the current analysis, and are null where that has no such rally or touch.
      required:
        [
          matchId,
          opponent,
          startMs,
          endMs,
          setNo,
          pointsHome,
          pointsAway,
          actionType,
          thumbnailUrl
        ]
      properties:
        matchId: {type: string, format: uuid}
        opponent: {type: string}
        startMs: {type: integer}
        endMs: {type: integer}
        setNo: {type: integer, nullable: true}
        pointsHome: {type: integer, nullable: true}
        pointsAway: {type: integer, nullable: true}
        actionType: {type: string, nullable: true, description: An `ActionType`.}
        thumbnailUrl: {type: string, nullable: true}
    Comment:
      type: object
      required:
        - id
        - author
        - text
        - createdAt
        - canDelete
        - playerId
        - playerName
        - clip
        - replies
        - activeAt
        - isUnread
        - canReply
      properties:
        id: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/CommentAuthor'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
        canDelete: {type: boolean}
        playerId: {type: string, format: uuid, nullable: true, description: Null for the whole team.}
        playerName: {type: string, nullable: true}
        clip: {$ref: '#/components/schemas/CommentClip'}
        replies: {type: array, items: {$ref: '#/components/schemas/Reply'}}
        activeAt:
          type: string
          format: date-time
          description: The time of the latest reply, or else of the comment.
        isUnread:
          type: boolean
          description: Someone else has written since the user last viewed the comment.
        canReply: {type: boolean}
    CommentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Comment'}}
        nextCursor: {type: string, format: date-time, nullable: true}
    CorrectionResult:
      type: object
      x-go-type: review.Result
      x-go-type-import: {path: rallyline/server/internal/review}
      required: [correctionId, summary, changes, review]
      properties:
        correctionId: {type: string, format: uuid, nullable: true, description: Null after an undo.}
        summary: {type: string, example: 'Assigned #18 to Quinn Adler'}
        changes:
          type: array
          description: What followed, as text for the user, the most important first.
          items: {type: string, example: '#11 Adler +3 digs'}
        review: {$ref: '#/components/schemas/Review'}
    SetNumber: {type: integer, minimum: 1, maximum: 5}
    VideoTime:
      type: integer
      description: Milliseconds from the start of the video.
      minimum: 0
      maximum: 86400000
    VideoSpan:
      type: object
      required: [startMs, endMs]
      properties:
        startMs: {$ref: '#/components/schemas/VideoTime'}
        endMs: {$ref: '#/components/schemas/VideoTime'}
    StatedOutcome: {type: string, enum: [point, error, continue]}
    ActionUpdate:
      type: object
      additionalProperties: false
      properties:
        playerId:
          type: string
          format: uuid
          nullable: true
          description: A player also makes it our team's touch. Null states that the player is unknown.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import: {path: github.com/oapi-codegen/nullable}
          x-go-type-skip-optional-pointer: true
        jerseyDetected: {$ref: '#/components/schemas/Jersey'}
        teamSide: {$ref: '#/components/schemas/TeamSide'}
        type: {$ref: '#/components/schemas/ActionType'}
        outcome: {$ref: '#/components/schemas/StatedOutcome'}
    NewAction:
      type: object
      description: '`jerseyDetected` names a player who has no `playerId`. A point or error decides the rally.'
      required: [tMs, teamSide, type]
      properties:
        tMs: {$ref: '#/components/schemas/VideoTime'}
        playerId: {type: string, format: uuid, nullable: true}
        jerseyDetected: {$ref: '#/components/schemas/Jersey'}
        teamSide: {$ref: '#/components/schemas/TeamSide'}
        type: {$ref: '#/components/schemas/ActionType'}
        outcome: {$ref: '#/components/schemas/StatedOutcome'}
    RallyUpdate:
      type: object
      additionalProperties: false
      properties:
        startMs: {$ref: '#/components/schemas/VideoTime'}
        endMs: {$ref: '#/components/schemas/VideoTime'}
        winner: {$ref: '#/components/schemas/TeamSide'}
        isSetStart: {type: boolean}
    NewRally:
      type: object
      required: [startMs, endMs]
      properties:
        startMs: {$ref: '#/components/schemas/VideoTime'}
        endMs: {$ref: '#/components/schemas/VideoTime'}
        winner: {$ref: '#/components/schemas/TeamSide'}
    RallySplit:
      type: object
      description: '`tMs` is the serve of the second rally.'
      required: [tMs]
      properties:
        tMs: {$ref: '#/components/schemas/VideoTime'}
    RallyMerge:
      type: object
      required: [rallyId]
      properties:
        rallyId: {type: string, format: uuid, description: The next rally.}
    HomeEnd:
      type: object
      required: [tMs, end]
      properties:
        tMs: {$ref: '#/components/schemas/VideoTime'}
        end: {type: string, enum: [near, far, left, right]}
    LineupInput:
      type: object
      required: [playerIds]
      properties:
        playerIds:
          type: array
          description: The players in positions 1 to 6.
          minItems: 6
          maxItems: 6
          items: {type: string, format: uuid}
    FinalScores:
      type: object
      required: [sets]
      properties:
        clearedSetNos:
          type: array
          description: Sets whose stated score is withdrawn. Any other set that `sets` omits keeps its own.
          maxItems: 5
          items: {$ref: '#/components/schemas/SetNumber'}
          x-go-type-skip-optional-pointer: true
        sets:
          type: array
          maxItems: 5
          items:
            type: object
            x-go-type: correction.SetScore
            x-go-type-import: {path: rallyline/server/internal/analysis/correction}
            required: [setNo, pointsHome, pointsAway]
            properties:
              setNo: {$ref: '#/components/schemas/SetNumber'}
              pointsHome: {type: integer, minimum: 0, maximum: 99}
              pointsAway: {type: integer, minimum: 0, maximum: 99}
    JerseyAssignment:
      type: object
      required: [playerId]
      properties:
        playerId: {type: string, format: uuid, nullable: true, description: Null leaves the number unassigned.}
    ClusterNaming:
      type: object
      required: [playerId]
      properties:
        playerId: {type: string, format: uuid}
    HeatmapKind:
      type: string
      x-go-type: stats.HeatmapKind
      enum: [set-distribution, setter-tendencies, attack-routes, attack-efficiency, serve-map]
    Heatmap:
      type: object
      x-go-type: stats.Heatmap
      required: [players, match, season, insight, routes]
      properties:
        players:
          type: array
          description: Everyone whom the map can be filtered by.
          items: {$ref: '#/components/schemas/Participant'}
        match: {$ref: '#/components/schemas/Distribution'}
        season:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Distribution'}]
        insight:
          type: object
          nullable: true
          description: The largest difference from the season, when it is large enough to mention.
          required: [figure, title, detail]
          properties:
            figure: {type: string}
            title: {type: string}
            detail: {type: string}
        routes:
          type: array
          description: The attacks or serves of the match that have a target.
          items: {$ref: '#/components/schemas/BallRoute'}
    BallRoute:
      type: object
      required: [actionId, player, outcome, courtX, courtY, targetX, targetY]
      properties:
        actionId: {type: string, format: uuid}
        player: {type: string, description: A participant's key.}
        outcome: {type: string, enum: [point, error, continue]}
        courtX: {type: number, nullable: true}
        courtY: {type: number, nullable: true}
        targetX: {type: number}
        targetY: {type: number}
    Distribution:
      type: object
      description: A list that the map's kind does not show is empty.
      required: [total, zones, rotations, directions, players]
      properties:
        total: {$ref: '#/components/schemas/Breakdown'}
        zones: {$ref: '#/components/schemas/ZoneBreakdowns'}
        rotations:
          type: array
          description: Empty on the beach.
          items:
            type: object
            required: [rotation, total, zones]
            properties:
              rotation: {type: integer}
              total: {$ref: '#/components/schemas/Breakdown'}
              zones: {$ref: '#/components/schemas/ZoneBreakdowns'}
        directions:
          type: array
          items:
            allOf:
              - $ref: '#/components/schemas/Breakdown'
              - type: object
                required: [direction]
                properties:
                  direction: {$ref: '#/components/schemas/AttackDirection'}
        players:
          type: array
          description: The attackers of a setter's sets, or the servers, most attempts first.
          items:
            allOf:
              - $ref: '#/components/schemas/Breakdown'
              - type: object
                required: [player]
                properties:
                  player: {$ref: '#/components/schemas/Participant'}
    ZoneBreakdowns:
      type: array
      description: |
        Rows of three, in reading order with the acting team at the bottom: its own six zones for sets
        and attacks, and the receivers' nine for serves.
      items:
        allOf:
          - $ref: '#/components/schemas/Breakdown'
          - type: object
            required: [zone]
            properties:
              zone: {type: integer}
    Breakdown:
      type: object
      description: A group of attacks or serves by outcome. Sets have only `attempts` and `share`.
      required: [attempts, points, inPlay, errors, flaggedCount, locatedCount, share, efficiency, inRate]
      properties:
        attempts: {type: integer}
        points: {type: integer, description: Kills or aces.}
        inPlay: {type: integer}
        errors: {type: integer}
        flaggedCount: {type: integer}
        locatedCount: {type: integer, description: The attempts that have a zone.}
        share: {type: number, nullable: true, description: Of the attempts in the same list.}
        efficiency: {type: number, nullable: true}
        inRate: {type: number, nullable: true}
    Moment:
      description: A clip with its picture and the limits within which it can be trimmed.
      x-go-type: highlight.Moment
      x-go-type-import: {path: rallyline/server/internal/highlight}
      allOf:
        - $ref: '#/components/schemas/Clip'
        - type: object
          required: [minStartMs, maxEndMs, thumbnailUrl]
          properties:
            minStartMs: {type: integer}
            maxEndMs: {type: integer}
            thumbnailUrl: {type: string, nullable: true, description: Null for a rally with no known touch.}
    MatchMoments:
      type: object
      required: [matchId, opponent, date, thumbnailUrl, clips]
      properties:
        matchId: {type: string, format: uuid}
        opponent: {type: string}
        date: {type: string, format: date-time}
        thumbnailUrl: {type: string, nullable: true}
        clips: {type: array, items: {$ref: '#/components/schemas/Moment'}}
    MatchMomentsList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MatchMoments'}}
        nextCursor: {type: string, format: uuid, nullable: true}
    MatchSummary:
      type: object
      x-go-type: stats.Summary
      required:
        [
          sets,
          setsHome,
          setsAway,
          isFinal,
          rallyCount,
          flaggedCount,
          recap,
          topPerformers,
          home,
          away
        ]
      properties:
        sets:
          type: array
          items:
            allOf:
              - $ref: '#/components/schemas/SetResult'
              - type: object
                required: [leads]
                properties:
                  leads:
                    type: array
                    description: Our points minus theirs after each rally.
                    items: {type: integer}
        setsHome: {type: integer}
        setsAway: {type: integer}
        isFinal: {type: boolean, description: False when the video ends before the match does.}
        rallyCount: {type: integer}
        flaggedCount: {type: integer}
        recap:
          type: array
          description: Spans that concatenate to one paragraph.
          items:
            type: object
            required: [text, isEmphasized]
            properties:
              text: {type: string}
              isEmphasized: {type: boolean}
        topPerformers:
          type: array
          items:
            type: object
            required: [player, stat, count, flaggedCount]
            properties:
              player: {$ref: '#/components/schemas/Participant'}
              stat: {$ref: '#/components/schemas/Stat'}
              count: {type: integer}
              flaggedCount: {type: integer}
        home: {$ref: '#/components/schemas/TeamSummary'}
        away: {$ref: '#/components/schemas/TeamSummary'}
    TeamSummary:
      type: object
      required: [name, totals, rates]
      properties:
        name: {type: string}
        totals: {$ref: '#/components/schemas/BoxScore'}
        rates: {$ref: '#/components/schemas/Rates'}
    ScoreSheet:
      type: object
      x-go-type: stats.ScoreSheet
      required: [home, away]
      properties:
        home: {$ref: '#/components/schemas/TeamSheet'}
        away: {$ref: '#/components/schemas/TeamSheet'}
    TeamSheet:
      type: object
      description: The counts of `players` sum to `totals`.
      required: [name, totals, players, flaggedCount]
      properties:
        name: {type: string}
        totals: {$ref: '#/components/schemas/BoxScore'}
        players: {type: array, items: {$ref: '#/components/schemas/PlayerBoxScore'}}
        flaggedCount: {type: integer}
    PlayerBoxScore:
      allOf:
        - $ref: '#/components/schemas/Participant'
        - $ref: '#/components/schemas/BoxScore'
    BoxScore:
      type: object
      required:
        [
          setsPlayed,
          points,
          kills,
          attacksInPlay,
          attackErrors,
          attacksBlocked,
          attackAttempts,
          attackEfficiency,
          aces,
          serviceErrors,
          serveAttempts,
          receptionAttempts,
          receptionErrors,
          receptionsRated3,
          passRating,
          setAttempts,
          assists,
          digs,
          blockTouches,
          blockPoints,
          blockSolos,
          blockAssists,
          blockErrors,
          flaggedCounts
        ]
      properties:
        setsPlayed: {type: integer}
        points: {type: number, description: A block assist is half a point.}
        kills: {type: integer}
        attacksInPlay: {type: integer}
        attackErrors: {type: integer, description: Includes `attacksBlocked`.}
        attacksBlocked: {type: integer}
        attackAttempts: {type: integer}
        attackEfficiency: {type: number, nullable: true}
        aces: {type: integer}
        serviceErrors: {type: integer}
        serveAttempts: {type: integer}
        receptionAttempts: {type: integer}
        receptionErrors: {type: integer}
        receptionsRated3: {type: integer}
        passRating: {type: number, nullable: true}
        setAttempts: {type: integer}
        assists: {type: integer}
        digs: {type: integer}
        blockTouches: {type: integer}
        blockPoints: {type: integer}
        blockSolos: {type: integer}
        blockAssists: {type: integer}
        blockErrors: {type: integer}
        flaggedCounts:
          type: object
          description: The number of flagged touches in each `Stat` that rests on any.
          additionalProperties: {type: integer}
    Rates:
      type: object
      description: A rate is null when its denominator is zero.
      required:
        [
          attackEfficiency,
          sideOutRate,
          breakPointRate,
          firstBallSideOutRate,
          passRating,
          acesPerSet,
          blocksPerSet,
          digsPerSet
        ]
      properties:
        attackEfficiency: {type: number, nullable: true}
        sideOutRate: {type: number, nullable: true}
        breakPointRate: {type: number, nullable: true}
        firstBallSideOutRate: {type: number, nullable: true}
        passRating: {type: number, nullable: true}
        acesPerSet: {type: number, nullable: true}
        blocksPerSet: {type: number, nullable: true}
        digsPerSet: {type: number, nullable: true}
    SetResult:
      type: object
      required: [setNo, pointsHome, pointsAway, winner]
      properties:
        setNo: {type: integer}
        pointsHome: {type: integer}
        pointsAway: {type: integer}
        winner: {type: string, nullable: true, enum: [home, away, null]}
    MatchStatus:
      type: string
      description: A match is `scheduled` until a session starts, and `uploading` during Record as well.
      enum: [scheduled, live, uploading, processing, ready, failed]
    MatchFormat:
      type: object
      required: [bestOf, setTarget, decidingSetTarget]
      properties:
        bestOf: {type: integer, enum: [3, 5], x-go-type: int}
        setTarget: {type: integer, minimum: 5, maximum: 50}
        decidingSetTarget: {type: integer, minimum: 5, maximum: 50}
        pointCap:
          type: integer
          nullable: true
          minimum: 5
          maximum: 99
          description: The score that wins a set without a two-point lead. At least both targets.
    MatchSet:
      type: object
      required: [setNo, pointsHome, pointsAway, isComplete]
      properties:
        setNo: {type: integer}
        pointsHome: {type: integer}
        pointsAway: {type: integer}
        isComplete: {type: boolean}
    MatchNotice:
      type: string
      description: |
        A limit of the video or of its analysis.
        - `video_truncated`: a file ended early, and its readable part was kept.
        - `video_parts_missing`: a file was unreadable or has not arrived, and was left out.
        - `no_rallies`: no volleyball was found.
        - `no_court`: the court was not found, so touches have no positions.
        - `provisional_home`: which team is ours is a guess, so the match stays out of season figures.
        - `portrait_video`, `moving_camera`: the filming limits the statistics.
        - `uncertain_score`: the score needs review.
      enum:
        - video_truncated
        - video_parts_missing
        - no_rallies
        - no_court
        - provisional_home
        - portrait_video
        - moving_camera
        - uncertain_score
    LiveStream:
      type: object
      description: Present on a match only while it is `live`.
      required: [url, rotation, durationMs, startedAt, isInterrupted]
      properties:
        url:
          type: string
          nullable: true
          description: An HLS event playlist whose position is video time. Null until the first segment exists.
        rotation:
          type: integer
          description: Clockwise degrees (0, 90, 180 or 270) by which the view must turn the HLS picture.
        durationMs: {type: integer, description: Video time at the live edge.}
        startedAt: {type: string, format: date-time}
        isInterrupted:
          type: boolean
          description: The camera reported an interruption or has sent nothing for 30 seconds.
    Match:
      type: object
      description: Media URLs stay the same for 24 hours and work for at least 24 hours after they are issued.
      required:
        - id
        - teamId
        - teamName
        - season
        - opponent
        - date
        - discipline
        - location
        - format
        - status
        - sessionId
        - byteCount
        - expectedByteCount
        - stage
        - stageProgress
        - progress
        - remainingSec
        - failureReason
        - isRetryable
        - notices
        - videoAssetId
        - videoUrl
        - thumbnailUrl
        - durationSec
        - setsHome
        - setsAway
        - sets
        - rallyCount
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        teamName: {type: string}
        season: {type: string}
        opponent: {type: string}
        date: {type: string, format: date-time}
        discipline: {$ref: '#/components/schemas/Discipline'}
        location: {type: string, description: Empty when not given.}
        format: {$ref: '#/components/schemas/MatchFormat'}
        status: {$ref: '#/components/schemas/MatchStatus'}
        sessionId: {type: string, format: uuid, nullable: true}
        byteCount: {type: integer, format: int64, description: Bytes of video received.}
        expectedByteCount: {type: integer, format: int64, nullable: true, description: The size that the upload declared.}
        stage:
          type: string
          nullable: true
          description: >-
            The step that is running, or that failed: making the playable video, following the ball
            and the players, or working out rallies and the score.
          enum: [preparing, analyzing, scoring]
        stageProgress: {type: number, minimum: 0, maximum: 1, description: Progress within `stage`.}
        progress: {type: number, minimum: 0, maximum: 1, description: Progress of processing over all stages.}
        remainingSec: {type: integer, nullable: true, description: Null until it can be estimated.}
        failureReason: {type: string, nullable: true, description: A sentence to show to the coach.}
        isRetryable:
          type: boolean
          description: >-
            Whether a retry can help a failed match. When false the file is at fault, and the match
            accepts a new session.
        notices: {type: array, items: {$ref: '#/components/schemas/MatchNotice'}}
        videoAssetId: {type: string, format: uuid, nullable: true}
        videoUrl: {type: string, nullable: true, description: An MP4. Set once the `preparing` stage ends.}
        thumbnailUrl: {type: string, nullable: true}
        live: {$ref: '#/components/schemas/LiveStream'}
        durationSec: {type: integer}
        setsHome: {type: integer}
        setsAway: {type: integer}
        sets: {type: array, items: {$ref: '#/components/schemas/MatchSet'}}
        rallyCount: {type: integer}
    MatchList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Match'}}
        nextCursor: {type: string, nullable: true}
        totalCount: {type: integer, description: Matches on all pages.}
    NewMatch:
      type: object
      required: [teamId, opponent, date, discipline]
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        opponent: {type: string, minLength: 1, maxLength: 100}
        date: {type: string, format: date-time, x-default-time: '12:00:00Z'}
        discipline: {$ref: '#/components/schemas/Discipline'}
        location: {type: string, maxLength: 200}
        format: {$ref: '#/components/schemas/MatchFormat'}
    MatchUpdate:
      type: object
      properties:
        opponent: {type: string, minLength: 1, maxLength: 100}
        date: {type: string, format: date-time, x-default-time: '12:00:00Z'}
        discipline: {$ref: '#/components/schemas/Discipline'}
        location: {type: string, maxLength: 200}
        format: {$ref: '#/components/schemas/MatchFormat'}
    MemberRole:
      type: string
      enum: [admin, coach, player, parent]
    AthleteLink:
      type: object
      required: [playerId, isConfirmed]
      properties:
        playerId: {type: string, format: uuid}
        isConfirmed: {type: boolean}
    Member:
      type: object
      required: [userId, teamId, displayName, email, role, canFilm, athleteLinks, joinedAt]
      properties:
        userId: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/MemberRole'}
        canFilm: {type: boolean, description: Always true for staff.}
        athleteLinks: {type: array, items: {$ref: '#/components/schemas/AthleteLink'}}
        joinedAt: {type: string, format: date-time}
    PlayerStats:
      type: object
      x-go-type: stats.Profile
      required: [totals, matches, bests]
      properties:
        totals: {$ref: '#/components/schemas/PlayerFigures'}
        matches:
          type: array
          description: In date order.
          items: {$ref: '#/components/schemas/PlayerMatch'}
        bests:
          type: array
          items:
            type: object
            required: [field, matchId]
            properties:
              field:
                type: string
                description: The property of the match's `totals`.
                enum: [kills, attackEfficiency, assists, aces, blocks, digs, passRating]
              matchId: {type: string, format: uuid}
    PlayerMatch:
      type: object
      x-go-type: stats.ProfileMatch
      required: [matchId, opponent, date, setsHome, setsAway, winner, totals]
      properties:
        matchId: {type: string, format: uuid}
        opponent: {type: string}
        date: {type: string, format: date-time}
        setsHome: {type: integer}
        setsAway: {type: integer}
        winner: {type: string, nullable: true, enum: [home, away, null]}
        totals: {$ref: '#/components/schemas/PlayerFigures'}
    PlayerFigures:
      x-go-type: stats.PlayerFigures
      allOf:
        - $ref: '#/components/schemas/BoxScore'
        - type: object
          required: [blocks, serveInRate, killsPerSet, acesPerSet, blocksPerSet, digsPerSet, assistsPerSet]
          properties:
            blocks: {type: integer, description: Block solos plus block assists.}
            serveInRate: {type: number, nullable: true}
            killsPerSet: {type: number, nullable: true}
            acesPerSet: {type: number, nullable: true}
            blocksPerSet: {type: number, nullable: true}
            digsPerSet: {type: number, nullable: true}
            assistsPerSet: {type: number, nullable: true}
    Report:
      type: object
      required: [id, playerId, matchId, generatedAt, headline, text, insights, trendNote, matchCount]
      properties:
        id: {type: string, format: uuid, description: Constant for a player and a match.}
        playerId: {type: string, format: uuid}
        matchId: {type: string, format: uuid, nullable: true}
        generatedAt: {type: string, format: date-time}
        headline: {type: string}
        text: {type: string}
        insights:
          type: array
          description: At most one of each kind. Empty when there is too little data.
          items: {$ref: '#/components/schemas/ReportInsight'}
        trendNote: {type: string, nullable: true, description: Says why no insight is `improving`.}
        matchCount: {type: integer, description: The matches that the report draws on.}
    ReportInsight:
      type: object
      x-go-type: report.Insight
      x-go-type-import: {path: rallyline/server/internal/report}
      required:
        - kind
        - title
        - actionType
        - figure
        - measure
        - evidence
        - references
        - drill
        - filter
        - clipCount
        - flaggedCount
        - thumbnailUrl
      properties:
        kind: {type: string, enum: [strength, improving, focus]}
        title: {type: string, example: Cross-court attack}
        actionType: {$ref: '#/components/schemas/ActionType'}
        figure: {type: string, example: '0.450'}
        measure: {type: string, example: efficiency}
        evidence: {type: string, example: 11 kills and 2 errors on 20 swings}
        references:
          type: array
          items:
            type: object
            required: [label, figure]
            properties:
              label: {type: string, example: Your earlier matches}
              figure: {type: string}
        drill:
          type: object
          nullable: true
          required: [name, steps, goal]
          properties:
            name: {type: string}
            steps: {type: string}
            goal: {type: string}
        filter:
          type: object
          description: The parameters of `listSeasonClips` that select the `clipCount` clips.
          additionalProperties: true
        clipCount: {type: integer}
        flaggedCount: {type: integer, description: The clips that await review.}
        thumbnailUrl: {type: string, nullable: true}
    Jersey:
      type: integer
      minimum: 0
      maximum: 99
    Position:
      type: string
      enum: [S, OH, OPP, MB, L, DS, other]
    NewPlayer:
      type: object
      required: [name, jersey, position]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        jersey: {$ref: '#/components/schemas/Jersey'}
        position: {$ref: '#/components/schemas/Position'}
    Player:
      type: object
      required: [id, teamId, name, jersey, position, isArchived]
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        name: {type: string}
        jersey: {$ref: '#/components/schemas/Jersey'}
        position: {$ref: '#/components/schemas/Position'}
        isArchived: {type: boolean}
    PlayerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Player'}}
        nextCursor: {type: string, nullable: true}
    Playlist:
      type: object
      x-go-type: highlight.Playlist
      x-go-type-import: {path: rallyline/server/internal/highlight}
      required: [id, matchId, kind, name, rallyIds, clips]
      properties:
        id: {type: string, format: uuid}
        matchId: {type: string, format: uuid}
        kind:
          type: string
          description: All but `saved` are ready-made. `allRallies` is the match without its downtime.
          enum: [saved, allRallies, kills, aces, blocks, longRallies]
        name: {type: string}
        rallyIds: {type: array, items: {type: string, format: uuid}}
        clips: {type: array, items: {$ref: '#/components/schemas/Moment'}}
    PlaylistName: {type: string, minLength: 1, maxLength: 80}
    PlaylistRallies:
      type: array
      minItems: 1
      maxItems: 400
      uniqueItems: true
      items: {type: string, format: uuid}
    NewPlaylist:
      type: object
      required: [name, rallyIds]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/PlaylistName'}
        rallyIds: {$ref: '#/components/schemas/PlaylistRallies'}
    PlaylistUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/PlaylistName'}
        rallyIds: {$ref: '#/components/schemas/PlaylistRallies'}
    Rally:
      type: object
      description: A null value is unknown and counts in no statistic.
      x-go-type: stats.RallyView
      x-go-type-import: {path: rallyline/server/internal/stats}
      required:
        - id
        - matchId
        - index
        - startMs
        - endMs
        - setNo
        - server
        - winner
        - pointsHome
        - pointsAway
        - homeRotation
        - awayRotation
        - homeEnd
        - hasGap
        - isSideOut
        - isFlagged
        - ending
        - decidingActionId
        - title
        - actions
      properties:
        id: {type: string, format: uuid}
        matchId: {type: string, format: uuid}
        index: {type: integer, description: Zero-based order in the match.}
        startMs: {type: integer, description: Video time of the serve.}
        endMs: {type: integer, description: Video time of the dead ball.}
        setNo: {type: integer, minimum: 1}
        server: {type: string, nullable: true, enum: [home, away, null]}
        winner: {type: string, nullable: true, enum: [home, away, null]}
        pointsHome: {type: integer, description: Score of the set after the rally.}
        pointsAway: {type: integer}
        homeRotation: {type: integer, nullable: true, minimum: 1, maximum: 6}
        awayRotation: {type: integer, nullable: true, minimum: 1, maximum: 6}
        homeEnd: {type: string, nullable: true, enum: [near, far, left, right, null]}
        hasGap: {type: boolean, description: The recording lost video during the rally.}
        isSideOut: {type: boolean, description: The receiving team won.}
        isFlagged: {type: boolean, description: One of its actions is flagged.}
        ending:
          type: string
          nullable: true
          enum: [kill, ace, block, serviceError, attackError, blockError, handlingError, null]
        decidingActionId: {type: string, format: uuid, nullable: true}
        title: {type: string, example: 'Kill · #7 Okafor'}
        actions: {type: array, items: {$ref: '#/components/schemas/Action'}}
    ActionType:
      type: string
      enum: [serve, pass, set, attack, block, dig]
    Action:
      type: object
      description: |
        One touch. Court coordinates are in the acting team's view: x from its left sideline, y from
        its own end line (0) through the net (0.5). Balls out of court lie outside 0–1.
      required:
        - id
        - rallyId
        - teamSide
        - playerId
        - jerseyDetected
        - clusterId
        - player
        - type
        - outcome
        - tMs
        - courtX
        - courtY
        - targetX
        - targetY
        - rotation
        - confidence
        - passRating
        - isFreeBall
        - isBlocked
        - blockers
        - speedKmh
        - contactHeightMeters
        - playerBox
        - isConfirmed
        - isFlagged
        - stats
      properties:
        id: {type: string, format: uuid}
        rallyId: {type: string, format: uuid}
        teamSide: {$ref: '#/components/schemas/TeamSide'}
        playerId: {type: string, format: uuid, nullable: true}
        jerseyDetected: {type: integer, nullable: true}
        clusterId:
          type: string
          format: uuid
          nullable: true
          description: The unnamed group of a player with no readable number.
        player: {$ref: '#/components/schemas/Participant'}
        type: {$ref: '#/components/schemas/ActionType'}
        outcome: {type: string, nullable: true, enum: [point, error, continue, null]}
        tMs: {type: integer}
        courtX: {type: number, nullable: true}
        courtY: {type: number, nullable: true}
        targetX: {type: number, nullable: true}
        targetY: {type: number, nullable: true}
        rotation: {type: integer, nullable: true, minimum: 1, maximum: 6}
        confidence: {type: number, minimum: 0, maximum: 1}
        passRating: {type: integer, nullable: true, minimum: 0, maximum: 3}
        isFreeBall: {type: boolean}
        isBlocked: {type: boolean}
        blockers:
          type: array
          description: Every player in a block, starting with the one who touched the ball.
          items:
            type: object
            required: [playerId, jerseyDetected, clusterId]
            properties:
              playerId: {type: string, format: uuid, nullable: true}
              jerseyDetected: {type: integer, nullable: true}
              clusterId: {type: string, format: uuid, nullable: true}
        speedKmh: {type: number, nullable: true, description: Approximate.}
        contactHeightMeters: {type: number, nullable: true, description: Approximate.}
        playerBox:
          type: object
          nullable: true
          description: The player at `tMs`, in fractions of the frame from its top-left corner.
          required: [x, y, width, height]
          properties:
            x: {type: number}
            y: {type: number}
            width: {type: number}
            height: {type: number}
        isConfirmed: {type: boolean}
        isFlagged: {type: boolean, description: Unconfirmed and below 0.5 confidence.}
        stats:
          type: array
          description: The statistics that this touch counts in.
          items: {$ref: '#/components/schemas/Stat'}
    Participant:
      type: object
      description: Whoever a touch is attributed to.
      required: [key, kind, playerId, name, shortName, label, jersey, position]
      properties:
        key:
          type: string
          description: Value for `player` filters, unique within a team. A roster player's is their id.
        kind:
          type: string
          description: |
            `roster` has a roster entry; `jersey` only a detected number (unassigned, or an
            opponent); `cluster` is an unnamed group; `unknown` collects every other touch.
          enum: [roster, jersey, cluster, unknown]
        playerId: {type: string, format: uuid, nullable: true}
        name: {type: string, description: '"Riley Okafor", "Unassigned #18", "Player A"'}
        shortName: {type: string, description: '"Okafor", "Unassigned #18", "Player A"'}
        label: {type: string, description: '"#7 Okafor", "Northgate #4"; the team''s name when unknown'}
        jersey: {type: integer, nullable: true}
        position: {type: string, nullable: true, enum: [S, OH, OPP, MB, L, DS, other, null]}
    Stat:
      type: string
      description: A count. `docs/stats.md` has the definitions.
      x-go-type: stats.Stat
      x-go-type-import: {path: rallyline/server/internal/stats}
      enum:
        - attackAttempts
        - kills
        - attacksInPlay
        - attackErrors
        - attacksBlocked
        - firstBallKills
        - serveAttempts
        - aces
        - servesInPlay
        - serviceErrors
        - receptionAttempts
        - receptionErrors
        - receptionsRated0
        - receptionsRated1
        - receptionsRated2
        - receptionsRated3
        - setAttempts
        - assists
        - digs
        - blockTouches
        - blockPoints
        - blockSolos
        - blockAssists
        - blockErrors
        - receiveRallies
        - sideOuts
        - serveRallies
        - breakPoints
    ReelOrientation:
      type: string
      description: '`landscape` is 1280×720. `portrait` is 720×1280, cropped to follow the play.'
      enum: [landscape, portrait]
    ReelStatus:
      type: string
      enum: [draft, rendering, ready, failed]
    Reel:
      type: object
      required:
        - id
        - teamId
        - ownerId
        - playerId
        - title
        - orientation
        - hasTitleCard
        - hasMarker
        - actionIds
        - clipCount
        - durationSec
        - status
        - progress
        - assetId
        - videoUrl
        - posterUrl
        - thumbnailUrl
        - createdAt
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        playerId:
          type: string
          format: uuid
          nullable: true
          description: The athlete who made every touch of the reel. It appears in their profile.
        title: {type: string}
        orientation: {$ref: '#/components/schemas/ReelOrientation'}
        hasTitleCard: {type: boolean}
        hasMarker: {type: boolean}
        actionIds:
          type: array
          description: In order. Clips of whole rallies have none.
          items: {type: string, format: uuid}
        clipCount: {type: integer}
        durationSec: {type: integer, description: 'Of the video, or until it is ready, of the clips.'}
        status: {$ref: '#/components/schemas/ReelStatus'}
        progress: {type: number, minimum: 0, maximum: 1}
        assetId: {type: string, format: uuid, nullable: true}
        videoUrl: {type: string, nullable: true, description: An MP4 of H.264 and AAC.}
        posterUrl: {type: string, nullable: true, description: The video's first frame.}
        thumbnailUrl: {type: string, nullable: true, description: The picture of the first clip.}
        createdAt: {type: string, format: date-time}
    ReelList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Reel'}}
        nextCursor: {type: string, format: date-time, nullable: true}
    MatchReel:
      type: object
      required: [reel, matchClipCount]
      properties:
        reel: {$ref: '#/components/schemas/Reel'}
        matchClipCount: {type: integer, description: How many of its clips are from the match.}
    ReelInput:
      type: object
      description: |
        Needs either `actionIds` or `clips`, all from one team and together at most 90 minutes.
        404 `clip_not_found` when a touch or rally no longer exists.
      required: [title]
      properties:
        id: {type: string, format: uuid, description: Ignored by PUT.}
        title: {type: string, minLength: 1, maxLength: 80}
        actionIds: {type: array, maxItems: 400, items: {type: string, format: uuid}}
        clips: {type: array, maxItems: 400, items: {$ref: '#/components/schemas/ReelClipInput'}}
        orientation: {$ref: '#/components/schemas/ReelOrientation'}
        hasTitleCard: {type: boolean, default: true}
        hasMarker:
          type: boolean
          default: false
          description: Pauses at each touch with a spotlight on its player.
    ReelClipInput:
      type: object
      description: The bounds default to the moment's, and must be at least a second apart and within its
        limits.
      required: [id]
      properties:
        id: {type: string, format: uuid, description: 'A touch, or a whole rally.'}
        startMs: {type: integer, minimum: 0, maximum: 86400000}
        endMs: {type: integer, minimum: 0, maximum: 86400000}
    Review:
      type: object
      x-go-type: review.Review
      x-go-type-import: {path: rallyline/server/internal/review}
      required: [questions, questionCount, players, frame, lineups, corrections, isReprocessing]
      properties:
        questions:
          type: array
          description: The first 100 of the queue, by decreasing effect on the box score.
          items: {$ref: '#/components/schemas/ReviewQuestion'}
        questionCount: {type: integer}
        players:
          type: array
          description: The numbers and unnamed groups detected on our team, the most active first.
          items: {$ref: '#/components/schemas/DetectedPlayer'}
        frame: {$ref: '#/components/schemas/SetupFrame'}
        lineups:
          type: array
          description: The line-ups that a coach has stated.
          items:
            type: object
            required: [setNo, playerIds]
            properties:
              setNo: {type: integer}
              playerIds: {type: array, items: {type: string, format: uuid}}
        corrections:
          type: array
          description: The latest 200, newest first.
          items: {$ref: '#/components/schemas/Correction'}
        isReprocessing:
          type: boolean
          description: A worker is about to replace the rallies, as after a new court or roster entry.
    ReviewQuestion:
      type: object
      description: '`startMs` to `endMs` is the clip that lets a coach answer.'
      required: [kind, startMs, endMs, setNo, rally, action]
      properties:
        kind:
          type: string
          description: '`docs/analysis.md` says when each is asked.'
          enum: [home_end, court, set_score, rally, missed_rally, winner, ending, touch]
        startMs: {type: integer}
        endMs: {type: integer}
        setNo: {type: integer, nullable: true}
        rally:
          type: object
          nullable: true
          description: Null when the clip holds no rally so far.
          required: [id, title, winner, pointsHome, pointsAway]
          properties:
            id: {type: string, format: uuid}
            title: {type: string}
            winner: {type: string, nullable: true, enum: [home, away, null]}
            pointsHome: {type: integer}
            pointsAway: {type: integer}
        action:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Action'}]
    DetectedPlayer:
      type: object
      description: Has either `jerseyDetected` or `clusterId`. `player` is whoever its touches count for.
      required: [jerseyDetected, clusterId, player, needsName, touchCounts, portraitUrls]
      properties:
        jerseyDetected: {type: integer, nullable: true}
        clusterId: {type: string, format: uuid, nullable: true}
        player: {$ref: '#/components/schemas/Participant'}
        needsName: {type: boolean, description: 'Not on the roster, and no coach has chosen to leave it so.'}
        touchCounts:
          type: object
          description: By action type.
          additionalProperties: {type: integer}
        portraitUrls: {type: array, maxItems: 5, items: {type: string}}
    SetupFrame:
      type: object
      description: The first serve, or the middle of a video with no rally.
      required: [url, tMs, width, height, isSideView, homeEnd, court]
      properties:
        url: {type: string, nullable: true}
        tMs: {type: integer}
        width: {type: integer}
        height: {type: integer}
        isSideView: {type: boolean, description: 'The ends are `left` and `right`, not `near` and `far`.'}
        homeEnd: {type: string, nullable: true, enum: [near, far, left, right, null]}
        court:
          nullable: true
          allOf: [{$ref: '#/components/schemas/CourtOutline'}]
    CourtOutline:
      type: object
      x-go-type: evidence.CourtOutline
      x-go-type-import: {path: rallyline/server/internal/analysis/evidence}
      required: [corners, netTop]
      properties:
        corners:
          type: array
          description: Bottom left, bottom right, top right, top left.
          minItems: 4
          maxItems: 4
          items: {$ref: '#/components/schemas/FramePoint'}
        netTop:
          type: array
          description: The top of the net above each sideline, left then right, or in a side view far then near.
          minItems: 2
          maxItems: 2
          items: {$ref: '#/components/schemas/FramePoint'}
    FramePoint:
      type: array
      description: An x and a y in fractions of the frame, from its top-left corner. It may lie outside 0–1.
      minItems: 2
      maxItems: 2
      items: {type: number}
    Correction:
      type: object
      required: [id, summary, authorName, createdAt]
      properties:
        id: {type: string, format: uuid}
        summary: {type: string}
        authorName:
          {
            type: string,
            nullable: true,
            description: Null unless the author is on the team or is the caller.
          }
        createdAt: {type: string, format: date-time}
    ScoreEventType:
      type: string
      enum: [point_home, point_away, undo, set_end]
    NewScoreEvent:
      type: object
      required: [seq, tsMs, type, server]
      properties:
        id: {type: string, format: uuid}
        seq: {type: integer, minimum: 1, maximum: 10000}
        tsMs:
          {
            type: integer,
            minimum: 0,
            maximum: 2147483647,
            description: The phone's estimate of video time.
          }
        type: {$ref: '#/components/schemas/ScoreEventType'}
        server: {$ref: '#/components/schemas/TeamSide'}
        occurredAt:
          type: string
          format: date-time
          description: When the scorer tapped, on the server's clock. Without it, `tsMs` is never corrected.
    ScoreEvent:
      type: object
      required: [id, matchId, seq, tsMs, type, server, occurredAt]
      properties:
        id: {type: string, format: uuid}
        matchId: {type: string, format: uuid}
        seq: {type: integer}
        tsMs:
          type: integer
          description: Video time, from the files' capture times. It can move until that video has arrived.
        type: {$ref: '#/components/schemas/ScoreEventType'}
        server: {$ref: '#/components/schemas/TeamSide'}
        occurredAt: {type: string, format: date-time, nullable: true}
    Score:
      type: object
      required:
        - setNo
        - pointsHome
        - pointsAway
        - setsHome
        - setsAway
        - server
        - sets
        - recentPoints
        - isSetComplete
        - isMatchComplete
        - format
        - matchStatus
        - lastSeq
        - events
        - scorerName
        - captureStartedAt
        - serverTime
      properties:
        setNo: {type: integer}
        pointsHome: {type: integer}
        pointsAway: {type: integer}
        setsHome: {type: integer}
        setsAway: {type: integer}
        server:
          description: The team that serves next. Null before the first event.
          nullable: true
          allOf: [{$ref: '#/components/schemas/TeamSide'}]
        sets:
          type: array
          description: The finished sets, with the current one once it is won.
          items: {$ref: '#/components/schemas/MatchSet'}
        recentPoints:
          type: array
          description: The winners of the current set's last five points, oldest first.
          items: {$ref: '#/components/schemas/TeamSide'}
        isSetComplete: {type: boolean}
        isMatchComplete: {type: boolean}
        format: {$ref: '#/components/schemas/MatchFormat'}
        matchStatus: {$ref: '#/components/schemas/MatchStatus'}
        lastSeq: {type: integer, description: 0 before the first event.}
        events: {type: array, items: {$ref: '#/components/schemas/ScoreEvent'}}
        scorerName: {type: string, nullable: true, description: The latest member to join as a scorer.}
        captureStartedAt:
          type: string
          format: date-time
          nullable: true
          description: When the camera started its first file.
        serverTime: {type: string, format: date-time, description: Lets the phone measure its clock's offset.}
    ScoreConflict:
      type: object
      required: [code, message, score]
      properties:
        code: {type: string}
        message: {type: string}
        score: {$ref: '#/components/schemas/Score'}
    SeasonOverview:
      type: object
      description: Covers the matches in the team's discipline that have rallies and in which our side is known.
      required: [matchCount, flaggedCount, record, rates]
      properties:
        matchCount: {type: integer}
        flaggedCount: {type: integer}
        record:
          type: object
          required: [wins, losses, winRate]
          properties:
            wins: {type: integer}
            losses: {type: integer}
            winRate: {type: number, nullable: true}
        rates: {$ref: '#/components/schemas/Rates'}
    TeamAnalytics:
      x-go-type: stats.Analytics
      allOf:
        - $ref: '#/components/schemas/SeasonOverview'
        - type: object
          required: [trend, rotations, strengths, weaknesses]
          properties:
            trend: {type: array, items: {$ref: '#/components/schemas/TrendPoint'}}
            rotations:
              type: array
              description: Empty on the beach.
              items: {$ref: '#/components/schemas/RotationRates'}
            strengths: {type: array, items: {$ref: '#/components/schemas/Finding'}}
            weaknesses: {type: array, items: {$ref: '#/components/schemas/Finding'}}
    TrendPoint:
      type: object
      required: [matchId, opponent, date, setsHome, setsAway, rates]
      properties:
        matchId: {type: string, format: uuid}
        opponent: {type: string}
        date: {type: string, format: date-time}
        setsHome: {type: integer}
        setsAway: {type: integer}
        rates: {$ref: '#/components/schemas/Rates'}
    RotationRates:
      type: object
      required: [rotation, receiveRallies, sideOuts, sideOutRate, serveRallies, breakPoints, breakPointRate]
      properties:
        rotation: {type: integer}
        receiveRallies: {type: integer}
        sideOuts: {type: integer}
        sideOutRate: {type: number, nullable: true}
        serveRallies: {type: integer}
        breakPoints: {type: integer}
        breakPointRate: {type: number, nullable: true}
    Finding:
      type: object
      required: [title, figure, measure, baseline, sampleSize, sampleUnit, filter]
      properties:
        title: {type: string, example: Rotation 4}
        figure: {type: string, example: 47%}
        measure: {type: string, example: side-out}
        baseline: {type: string, example: Other rotations 62%}
        sampleSize: {type: integer}
        sampleUnit: {type: string, example: rallies}
        filter:
          type: object
          description: The parameters of `listSeasonClips` that select the sample.
          additionalProperties: true
    SeasonScoreSheet:
      x-go-type: stats.SeasonScoreSheet
      allOf:
        - $ref: '#/components/schemas/SeasonOverview'
        - type: object
          required: [totals, players]
          properties:
            totals: {$ref: '#/components/schemas/BoxScore'}
            players: {type: array, items: {$ref: '#/components/schemas/SeasonBoxScore'}}
    SeasonBoxScore:
      allOf:
        - $ref: '#/components/schemas/PlayerBoxScore'
        - type: object
          required: [headline]
          properties:
            headline:
              type: object
              nullable: true
              description: The count that best stands for the player's position.
              required: [count, label]
              properties:
                count: {type: integer}
                label: {type: string, example: digs}
    ClubDashboard:
      x-go-type: stats.ClubDashboard
      allOf:
        - $ref: '#/components/schemas/SeasonOverview'
        - type: object
          required: [playerCount, teams]
          properties:
            playerCount: {type: integer}
            teams: {type: array, items: {$ref: '#/components/schemas/ClubTeamOverview'}}
    ClubTeamOverview:
      allOf:
        - $ref: '#/components/schemas/SeasonOverview'
        - type: object
          required: [teamId, name, discipline, season, playerCount]
          properties:
            teamId: {type: string, format: uuid}
            name: {type: string}
            discipline: {$ref: '#/components/schemas/Discipline'}
            season: {type: string}
            playerCount: {type: integer}
    SessionKind: {type: string, enum: [upload, record, live]}
    SessionState: {type: string, enum: [idle, capturing, interrupted, ended, uploaded]}
    CameraState: {type: string, enum: [capturing, interrupted, ended]}
    NewSession:
      type: object
      required: [kind]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SessionKind'}
        state: {$ref: '#/components/schemas/CameraState'}
        byteCount: {type: integer, format: int64, minimum: 0, description: Total size of the picked files.}
        durationMs: {type: integer, format: int64, minimum: 0, description: Total duration of the picked files.}
    Session:
      type: object
      required:
        [
          id,
          matchId,
          kind,
          state,
          chunkCount,
          byteCount,
          durationMs,
          scheduledAt,
          scorerToken,
          serverTime
        ]
      properties:
        id: {type: string, format: uuid}
        matchId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SessionKind'}
        state: {$ref: '#/components/schemas/SessionState'}
        chunkCount:
          type: integer
          description: The number of consecutive chunks stored from index 0, and so the next `n` to send.
        byteCount: {type: integer, format: int64}
        durationMs: {type: integer, description: Measured duration of the camera files packaged so far.}
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: The start time that was announced for the match's stream.
        scorerToken:
          type: string
          nullable: true
          description: For the scorer's QR code. Null for an upload, for a member who may not film, and once
            the session is `uploaded`.
        serverTime: {type: string, format: date-time, description: Lets the phone measure its clock's offset.}
    ChunkReceipt:
      type: object
      required: [index, byteCount]
      properties:
        index: {type: integer}
        byteCount: {type: integer, format: int64}
    MissingChunksError:
      type: object
      required: [code, message, missingChunks]
      properties:
        code: {type: string, description: Always `missing_chunks`.}
        message: {type: string}
        missingChunks: {type: array, items: {type: integer}}
    ShareTargetType:
      type: string
      enum: [match, reel, stat]
    NewShareLink:
      type: object
      required: [targetType, targetId]
      properties:
        id: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        targetId: {type: string, format: uuid, description: "The match, the reel, or the card's player."}
        matchId:
          type: string
          format: uuid
          description: Read only for `stat`. The match that the card covers, instead of the season.
    ShareLink:
      type: object
      required:
        - id
        - teamId
        - targetType
        - targetId
        - matchId
        - title
        - token
        - url
        - createdBy
        - creatorName
        - createdAt
        - expiresAt
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        targetId: {type: string, format: uuid}
        matchId:
          type: string
          format: uuid
          nullable: true
          description: Null for a reel and for a season's stat card.
        title: {type: string}
        token: {type: string}
        url: {type: string}
        createdBy: {type: string, format: uuid}
        creatorName: {type: string, nullable: true, description: Null when the creator is not in the team.}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
    ShareTarget:
      type: object
      required: [teamId, targetType, targetId, isLive]
      properties:
        teamId: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        targetId: {type: string, format: uuid}
        isLive: {type: boolean}
    SharePreview:
      type: object
      required: [targetType, title, description, imageUrl, browserUrl]
      properties:
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        title: {type: string}
        description: {type: string}
        imageUrl: {type: string, nullable: true}
        browserUrl: {type: string, description: "The link's page, at a URL that never opens the app."}
    ShareStatus:
      type: object
      required: [revision, isInterrupted, lastSeq, scoreboardHtml]
      properties:
        revision: {type: string, description: Changes when the page must be loaded again.}
        isInterrupted: {type: boolean, description: Whether a live stream has stopped arriving.}
        lastSeq: {type: integer}
        scoreboardHtml:
          type: string
          nullable: true
          description: The live scoreboard, if it has changed since `afterSeq`.
    StatCard:
      type: object
      required: [imageUrl, description]
      properties:
        imageUrl: {type: string, description: Its file name changes with the card's content.}
        description: {type: string, description: The picture's text.}
    Stream:
      type: object
      required: [matchId, teamId, teamName, opponent, location, scheduledAt, isLive]
      properties:
        matchId: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        teamName: {type: string}
        opponent: {type: string}
        location: {type: string}
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a stream that went live without a schedule.
        isLive: {type: boolean}
    Season:
      type: string
      minLength: 1
      maxLength: 40
    Team:
      type: object
      required:
        - id
        - clubId
        - name
        - discipline
        - season
        - url
        - inviteCode
        - inviteUrl
        - role
        - canFilm
        - isMember
        - athleteLinks
        - playerCount
        - unconfirmedLinkCount
      properties:
        id: {type: string, format: uuid}
        clubId: {type: string, format: uuid, nullable: true}
        name: {type: string}
        discipline: {$ref: '#/components/schemas/Discipline'}
        season: {type: string}
        url: {type: string, description: 'The team link, which opens its live stream for members.'}
        inviteCode: {type: string, nullable: true, description: Null unless the user is staff.}
        inviteUrl: {type: string, nullable: true, description: Null unless the user is staff.}
        role:
          type: string
          description: |
            The user's role. A club's admin is `admin` of all its teams; a club's coach is a
            read-only `viewer` of those that they have not joined.
          enum: [admin, coach, player, parent, viewer]
        canFilm: {type: boolean, description: 'Whether the user may record, stream and upload.'}
        isMember: {type: boolean, description: False when the user's access comes from the club alone.}
        athleteLinks:
          type: array
          description: The roster entries that the user is or follows.
          items: {$ref: '#/components/schemas/AthleteLink'}
        playerCount: {type: integer}
        unconfirmedLinkCount:
          type: integer
          description: Links that wait for a coach. Members who are not staff count only their own.
