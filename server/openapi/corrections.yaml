paths:
  /actions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateAction
      summary: Change or confirm a touch (staff)
      description: The type, team and player that the body leaves out are confirmed. An empty body also confirms a point or error.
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
      description: The rally grows by up to 15 s to include it. It replaces a touch by the same team within 0.25 s.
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
      description: A worker then detects the rallies again while `isReprocessing` is true. 400 `impossible_court`.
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
components:
  responses:
    Corrected:
      description: The match has been interpreted again. 409 `not_analyzed` until it has an analysis.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/CorrectionResult'}
  schemas:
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
        playerId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null leaves the number unassigned.,
          }
    ClusterNaming:
      type: object
      required: [playerId]
      properties:
        playerId: {type: string, format: uuid}
