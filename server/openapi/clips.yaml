paths:
  /matches/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMatchClips
      description: The touches or rallies behind a count of the match, in time order and in one page.
      parameters:
        - $ref: '#/components/parameters/StatsFilter'
        - $ref: '#/components/parameters/TeamSideFilter'
        - $ref: '#/components/parameters/PlayerFilter'
        - $ref: '#/components/parameters/RotationFilter'
        - $ref: '#/components/parameters/ZoneFilter'
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/PassQualityFilter'
        - $ref: '#/components/parameters/AttackerFilter'
        - $ref: '#/components/parameters/SetFilter'
        - {name: actionId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The clips.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClipList'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listSeasonClips
      description: The touches or rallies behind a count of the season, newest match first, one match a page.
      parameters:
        - $ref: '#/components/parameters/StatsFilter'
        - $ref: '#/components/parameters/TeamSideFilter'
        - $ref: '#/components/parameters/PlayerFilter'
        - $ref: '#/components/parameters/RotationFilter'
        - $ref: '#/components/parameters/ZoneFilter'
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/PassQualityFilter'
        - $ref: '#/components/parameters/AttackerFilter'
        - name: discipline
          in: query
          description: Defaults to the team's.
          schema: {$ref: '#/components/schemas/Discipline'}
        - name: matchIds
          in: query
          description: Narrows the season to these matches.
          schema: {type: array, maxItems: 50, items: {type: string, format: uuid}}
        - {name: cursor, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The clips.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClipList'}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    StatsFilter:
      name: stats
      in: query
      required: true
      schema: {type: array, minItems: 1, maxItems: 32, items: {$ref: '#/components/schemas/Stat'}}
    TeamSideFilter:
      name: teamSide
      in: query
      description: Defaults to `home`.
      schema: {$ref: '#/components/schemas/TeamSide'}
    PlayerFilter: {name: player, in: query, schema: {$ref: '#/components/schemas/PlayerKey'}}
    RotationFilter: {name: rotation, in: query, schema: {type: integer, minimum: 1, maximum: 6}}
    ZoneFilter:
      name: zone
      in: query
      description: Where an attack was hit from, a set went, or a serve landed.
      schema: {type: integer, minimum: 1, maximum: 9}
    DirectionFilter:
      {name: direction, in: query, schema: {$ref: '#/components/schemas/AttackDirection'}}
    PassQualityFilter:
      {name: passQuality, in: query, schema: {$ref: '#/components/schemas/PassQuality'}}
    AttackerFilter:
      name: attacker
      in: query
      description: The player whom a set went to.
      schema: {$ref: '#/components/schemas/PlayerKey'}
  schemas:
    ClipList:
      type: object
      required: [items, total, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Clip'}}
        total: {type: integer, description: The count over all pages.}
        nextCursor: {type: string, format: uuid, nullable: true}
    PlayerKey:
      type: string
      description: A participant's `key`.
      pattern: '^[a-z0-9-]{1,64}$'
      x-go-type: stats.PlayerKey
    AttackDirection:
      type: string
      x-go-type: stats.Direction
      enum: [cross, middle, line]
    PassQuality:
      type: string
      description: 'The ball before a set: a reception rated 3, 2, or lower, or any other ball.'
      x-go-type: stats.PassQuality
      enum: [perfect, good, poor, transition]
    Clip:
      type: object
      description: A stretch of a match's video that shows one touch with its build-up, or one rally.
      x-go-type: stats.Clip
      required:
        [
          id,
          matchId,
          rallyId,
          actionId,
          actionType,
          teamSide,
          title,
          startMs,
          endMs,
          tMs,
          setNo,
          pointsHome,
          pointsAway,
          opponent,
          isFlagged,
        ]
      properties:
        id: {type: string, format: uuid, description: '`actionId`, or `rallyId` for a whole rally.'}
        matchId: {type: string, format: uuid}
        rallyId: {type: string, format: uuid}
        actionId: {type: string, format: uuid, nullable: true}
        actionType:
          {type: string, nullable: true, enum: [serve, pass, set, attack, block, dig, null]}
        teamSide: {$ref: '#/components/schemas/TeamSide'}
        title: {type: string, example: 'Kill · #7 Okafor'}
        startMs: {type: integer}
        endMs: {type: integer, description: May pass the end of the video.}
        tMs: {type: integer, description: 'Video time of the touch, or of the serve.'}
        setNo: {type: integer}
        pointsHome: {type: integer}
        pointsAway: {type: integer}
        opponent: {type: string}
        isFlagged: {type: boolean}
