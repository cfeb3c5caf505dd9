paths:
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
components:
  schemas:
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
        label:
          {type: string, description: '"#7 Okafor", "Northgate #4"; the team''s name when unknown'}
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
