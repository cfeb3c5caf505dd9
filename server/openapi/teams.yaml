paths:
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
  schemas:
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
        isMember:
          {type: boolean, description: False when the user's access comes from the club alone.}
        athleteLinks:
          type: array
          description: The roster entries that the user is or follows.
          items: {$ref: '#/components/schemas/AthleteLink'}
        playerCount: {type: integer}
        unconfirmedLinkCount:
          type: integer
          description: Links that wait for a coach. Members who are not staff count only their own.
