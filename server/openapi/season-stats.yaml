paths:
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
components:
  schemas:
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
      required:
        [rotation, receiveRallies, sideOuts, sideOutRate, serveRallies, breakPoints, breakPointRate]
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
