paths:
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
components:
  schemas:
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
