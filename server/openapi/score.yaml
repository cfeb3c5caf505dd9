paths:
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
components:
  schemas:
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
            description: The phone's estimate of video time.,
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
        scorerName:
          {type: string, nullable: true, description: The latest member to join as a scorer.}
        captureStartedAt:
          type: string
          format: date-time
          nullable: true
          description: When the camera started its first file.
        serverTime:
          {type: string, format: date-time, description: Lets the phone measure its clock's offset.}
    ScoreConflict:
      type: object
      required: [code, message, score]
      properties:
        code: {type: string}
        message: {type: string}
        score: {$ref: '#/components/schemas/Score'}
