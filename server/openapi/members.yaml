paths:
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
components:
  parameters:
    UserId:
      name: userId
      in: path
      required: true
      schema: {type: string, format: uuid}
  schemas:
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
