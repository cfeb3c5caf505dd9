paths:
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
components:
  schemas:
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
