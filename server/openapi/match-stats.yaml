paths:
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
components:
  parameters:
    SetFilter:
      name: setNo
      in: query
      description: One set instead of the whole match.
      schema: {type: integer, minimum: 1, maximum: 99}
  schemas:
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
          away,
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
          flaggedCounts,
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
          digsPerSet,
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
