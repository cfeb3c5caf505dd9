paths:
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
components:
  schemas:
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
          required:
            [blocks, serveInRate, killsPerSet, acesPerSet, blocksPerSet, digsPerSet, assistsPerSet]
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
      required:
        [id, playerId, matchId, generatedAt, headline, text, insights, trendNote, matchCount]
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
