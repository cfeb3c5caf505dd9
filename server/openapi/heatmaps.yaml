paths:
  /matches/{id}/heatmap:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHeatmap
      parameters:
        - {
            name: kind,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/HeatmapKind'},
          }
        - $ref: '#/components/parameters/TeamSideFilter'
        - $ref: '#/components/parameters/PlayerFilter'
        - $ref: '#/components/parameters/SetFilter'
        - $ref: '#/components/parameters/PassQualityFilter'
        - name: includeSeason
          in: query
          description: Adds the same map over every set of the team's matches in this discipline.
          schema: {type: boolean}
      responses:
        '200':
          description: The map.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Heatmap'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    HeatmapKind:
      type: string
      x-go-type: stats.HeatmapKind
      enum: [set-distribution, setter-tendencies, attack-routes, attack-efficiency, serve-map]
    Heatmap:
      type: object
      x-go-type: stats.Heatmap
      required: [players, match, season, insight, routes]
      properties:
        players:
          type: array
          description: Everyone whom the map can be filtered by.
          items: {$ref: '#/components/schemas/Participant'}
        match: {$ref: '#/components/schemas/Distribution'}
        season:
          nullable: true
          allOf: [$ref: '#/components/schemas/Distribution']
        insight:
          type: object
          nullable: true
          description: The largest difference from the season, when it is large enough to mention.
          required: [figure, title, detail]
          properties:
            figure: {type: string}
            title: {type: string}
            detail: {type: string}
        routes:
          type: array
          description: The attacks or serves of the match that have a target.
          items: {$ref: '#/components/schemas/BallRoute'}
    BallRoute:
      type: object
      required: [actionId, player, outcome, courtX, courtY, targetX, targetY]
      properties:
        actionId: {type: string, format: uuid}
        player: {type: string, description: A participant's key.}
        outcome: {type: string, enum: [point, error, continue]}
        courtX: {type: number, nullable: true}
        courtY: {type: number, nullable: true}
        targetX: {type: number}
        targetY: {type: number}
    Distribution:
      type: object
      description: A list that the map's kind does not show is empty.
      required: [total, zones, rotations, directions, players]
      properties:
        total: {$ref: '#/components/schemas/Breakdown'}
        zones: {$ref: '#/components/schemas/ZoneBreakdowns'}
        rotations:
          type: array
          description: Empty on the beach.
          items:
            type: object
            required: [rotation, total, zones]
            properties:
              rotation: {type: integer}
              total: {$ref: '#/components/schemas/Breakdown'}
              zones: {$ref: '#/components/schemas/ZoneBreakdowns'}
        directions:
          type: array
          items:
            allOf:
              - $ref: '#/components/schemas/Breakdown'
              - type: object
                required: [direction]
                properties:
                  direction: {$ref: '#/components/schemas/AttackDirection'}
        players:
          type: array
          description: The attackers of a setter's sets, or the servers, most attempts first.
          items:
            allOf:
              - $ref: '#/components/schemas/Breakdown'
              - type: object
                required: [player]
                properties:
                  player: {$ref: '#/components/schemas/Participant'}
    ZoneBreakdowns:
      type: array
      description: |
        Rows of three, in reading order with the acting team at the bottom: its own six zones for sets
        and attacks, and the receivers' nine for serves.
      items:
        allOf:
          - $ref: '#/components/schemas/Breakdown'
          - type: object
            required: [zone]
            properties:
              zone: {type: integer}
    Breakdown:
      type: object
      description: A group of attacks or serves by outcome. Sets have only `attempts` and `share`.
      required:
        [attempts, points, inPlay, errors, flaggedCount, locatedCount, share, efficiency, inRate]
      properties:
        attempts: {type: integer}
        points: {type: integer, description: Kills or aces.}
        inPlay: {type: integer}
        errors: {type: integer}
        flaggedCount: {type: integer}
        locatedCount: {type: integer, description: The attempts that have a zone.}
        share: {type: number, nullable: true, description: Of the attempts in the same list.}
        efficiency: {type: number, nullable: true}
        inRate: {type: number, nullable: true}
