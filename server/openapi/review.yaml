paths:
  /matches/{id}/review:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReview
      summary: Get what a match needs checked, and its corrections (staff)
      description: 409 `not_analyzed` until the match has an analysis.
      responses:
        '200':
          description: The review
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Error'}
  /portraits/{token}/{name}:
    parameters:
      - $ref: '#/components/parameters/PictureToken'
      - $ref: '#/components/parameters/PictureName'
    get:
      operationId: getPortrait
      summary: Download the picture of the player who made a touch
      description: Take the URL from a review. The token's user must still be a member of the team.
      tags: [manual]
      security: []
      x-timeout-seconds: 60
      responses:
        '200': {$ref: '#/components/responses/Picture'}
        default: {$ref: '#/components/responses/Error'}
  /setup-frames/{token}/{name}:
    parameters:
      - $ref: '#/components/parameters/PictureToken'
      - $ref: '#/components/parameters/PictureName'
    get:
      operationId: getSetupFrame
      summary: Download the frame on which our side and the court are marked
      description: Take the URL from a review. The token's user must still be a member of the team.
      tags: [manual]
      security: []
      x-timeout-seconds: 60
      responses:
        '200': {$ref: '#/components/responses/Picture'}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    PictureToken: {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
    PictureName:
      name: name
      in: path
      required: true
      schema: {type: string, pattern: '^[0-9a-f-]{36}\.jpg$'}
  responses:
    Picture:
      description: The picture
      content:
        image/jpeg: {}
  schemas:
    Review:
      type: object
      x-go-type: review.Review
      x-go-type-import: {path: rallyline/server/internal/review}
      required: [questions, questionCount, players, frame, lineups, corrections, isReprocessing]
      properties:
        questions:
          type: array
          description: The first 100 of the queue, by decreasing effect on the box score.
          items: {$ref: '#/components/schemas/ReviewQuestion'}
        questionCount: {type: integer}
        players:
          type: array
          description: The numbers and unnamed groups detected on our team, the most active first.
          items: {$ref: '#/components/schemas/DetectedPlayer'}
        frame: {$ref: '#/components/schemas/SetupFrame'}
        lineups:
          type: array
          description: The line-ups that a coach has stated.
          items:
            type: object
            required: [setNo, playerIds]
            properties:
              setNo: {type: integer}
              playerIds: {type: array, items: {type: string, format: uuid}}
        corrections:
          type: array
          description: The latest 200, newest first.
          items: {$ref: '#/components/schemas/Correction'}
        isReprocessing:
          type: boolean
          description: A worker is about to replace the rallies, as after a new court or roster entry.
    ReviewQuestion:
      type: object
      description: '`startMs` to `endMs` is the clip that lets a coach answer.'
      required: [kind, startMs, endMs, setNo, rally, action]
      properties:
        kind:
          type: string
          description: '`docs/analysis.md` says when each is asked.'
          enum: [home_end, court, set_score, rally, missed_rally, winner, ending, touch]
        startMs: {type: integer}
        endMs: {type: integer}
        setNo: {type: integer, nullable: true}
        rally:
          type: object
          nullable: true
          description: Null when the clip holds no rally so far.
          required: [id, title, winner, pointsHome, pointsAway]
          properties:
            id: {type: string, format: uuid}
            title: {type: string}
            winner: {type: string, nullable: true, enum: [home, away, null]}
            pointsHome: {type: integer}
            pointsAway: {type: integer}
        action:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Action'}]
    DetectedPlayer:
      type: object
      description: Has either `jerseyDetected` or `clusterId`. `player` is whoever its touches count for.
      required: [jerseyDetected, clusterId, player, needsName, touchCounts, portraitUrls]
      properties:
        jerseyDetected: {type: integer, nullable: true}
        clusterId: {type: string, format: uuid, nullable: true}
        player: {$ref: '#/components/schemas/Participant'}
        needsName:
          {type: boolean, description: 'Not on the roster, and no coach has chosen to leave it so.'}
        touchCounts:
          type: object
          description: By action type.
          additionalProperties: {type: integer}
        portraitUrls: {type: array, maxItems: 5, items: {type: string}}
    SetupFrame:
      type: object
      description: The first serve, or the middle of a video with no rally.
      required: [url, tMs, width, height, isSideView, homeEnd, court]
      properties:
        url: {type: string, nullable: true}
        tMs: {type: integer}
        width: {type: integer}
        height: {type: integer}
        isSideView:
          {type: boolean, description: 'The ends are `left` and `right`, not `near` and `far`.'}
        homeEnd: {type: string, nullable: true, enum: [near, far, left, right, null]}
        court:
          nullable: true
          allOf: [{$ref: '#/components/schemas/CourtOutline'}]
    CourtOutline:
      type: object
      x-go-type: evidence.CourtOutline
      x-go-type-import: {path: rallyline/server/internal/analysis/evidence}
      required: [corners, netTop]
      properties:
        corners:
          type: array
          description: Bottom left, bottom right, top right, top left.
          minItems: 4
          maxItems: 4
          items: {$ref: '#/components/schemas/FramePoint'}
        netTop:
          type: array
          description: The top of the net above each sideline, left then right, or in a side view far then near.
          minItems: 2
          maxItems: 2
          items: {$ref: '#/components/schemas/FramePoint'}
    FramePoint:
      type: array
      description: An x and a y in fractions of the frame, from its top-left corner. It may lie outside 0–1.
      minItems: 2
      maxItems: 2
      items: {type: number}
    Correction:
      type: object
      required: [id, summary, authorName, createdAt]
      properties:
        id: {type: string, format: uuid}
        summary: {type: string}
        authorName:
          {
            type: string,
            nullable: true,
            description: Null unless the author is on the team or is the caller.,
          }
        createdAt: {type: string, format: date-time}
