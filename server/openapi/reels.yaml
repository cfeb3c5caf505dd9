paths:
  /reels:
    get:
      operationId: listReels
      summary: List reels, newest first
      description: Staff see all of a team's reels. A confirmed player or parent sees their athlete's.
      parameters:
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
        - {name: isOwn, in: query, description: Only the caller's own., schema: {type: boolean}}
        - {name: cursor, in: query, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: One page of reels
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReelList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createReel
      summary: Create a draft (staff; a confirmed player or parent, from their athlete's touches)
      description: 409 `too_many_reels` when the caller has 200 in the team.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReelInput'}
      responses:
        '201':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
  /reels/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReel
      summary: Get a reel
      responses:
        '200':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: saveReel
      summary: Create a reel, or replace one (its owner or staff)
      description: A replaced reel loses its video and is a draft again.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReelInput'}
      responses:
        '200':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteReel
      summary: Delete a reel with its video (its owner or staff)
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /reels/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReelClips
      summary: List a reel's clips, in order and as trimmed
      responses:
        '200':
          description: Every clip
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Moment'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /reels/{id}/render:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: renderReel
      summary: Render a draft, or retry a failed reel (its owner or staff)
      description: Changes nothing while the reel is rendering or ready. 409 `no_clips` when it has lost every clip.
      responses:
        '202':
          description: The reel
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reel'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/reels:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMatchReels
      summary: List the reels that would lose clips if the match were deleted
      responses:
        '200':
          description: Every such reel that the caller can see
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/MatchReel'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /reel-media/{token}/{name}:
    get:
      operationId: getReelMedia
      summary: Download a reel's current video or poster
      description: Take the URL from a reel. The token's user must still be able to see the reel.
      tags: [manual]
      security: []
      x-timeout-seconds: 14400
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^[0-9a-f-]{36}\.(mp4|jpg)$'}
        - {name: Range, in: header, schema: {type: string}}
      responses:
        '200':
          description: The whole file
          content:
            '*/*': {}
        '206':
          description: The requested byte range
          content:
            '*/*': {}
        '416': {description: The range lies outside the file}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ReelOrientation:
      type: string
      description: '`landscape` is 1280×720. `portrait` is 720×1280, cropped to follow the play.'
      enum: [landscape, portrait]
    ReelStatus:
      type: string
      enum: [draft, rendering, ready, failed]
    Reel:
      type: object
      required:
        - id
        - teamId
        - ownerId
        - playerId
        - title
        - orientation
        - hasTitleCard
        - hasMarker
        - actionIds
        - clipCount
        - durationSec
        - status
        - progress
        - assetId
        - videoUrl
        - posterUrl
        - thumbnailUrl
        - createdAt
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        playerId:
          type: string
          format: uuid
          nullable: true
          description: The athlete who made every touch of the reel. It appears in their profile.
        title: {type: string}
        orientation: {$ref: '#/components/schemas/ReelOrientation'}
        hasTitleCard: {type: boolean}
        hasMarker: {type: boolean}
        actionIds:
          type: array
          description: In order. Clips of whole rallies have none.
          items: {type: string, format: uuid}
        clipCount: {type: integer}
        durationSec:
          {type: integer, description: 'Of the video, or until it is ready, of the clips.'}
        status: {$ref: '#/components/schemas/ReelStatus'}
        progress: {type: number, minimum: 0, maximum: 1}
        assetId: {type: string, format: uuid, nullable: true}
        videoUrl: {type: string, nullable: true, description: An MP4 of H.264 and AAC.}
        posterUrl: {type: string, nullable: true, description: The video's first frame.}
        thumbnailUrl: {type: string, nullable: true, description: The picture of the first clip.}
        createdAt: {type: string, format: date-time}
    ReelList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Reel'}}
        nextCursor: {type: string, format: date-time, nullable: true}
    MatchReel:
      type: object
      required: [reel, matchClipCount]
      properties:
        reel: {$ref: '#/components/schemas/Reel'}
        matchClipCount: {type: integer, description: How many of its clips are from the match.}
    ReelInput:
      type: object
      description: |
        Needs either `actionIds` or `clips`, all from one team and together at most 90 minutes.
        404 `clip_not_found` when a touch or rally no longer exists.
      required: [title]
      properties:
        id: {type: string, format: uuid, description: Ignored by PUT.}
        title: {type: string, minLength: 1, maxLength: 80}
        actionIds: {type: array, maxItems: 400, items: {type: string, format: uuid}}
        clips: {type: array, maxItems: 400, items: {$ref: '#/components/schemas/ReelClipInput'}}
        orientation: {$ref: '#/components/schemas/ReelOrientation'}
        hasTitleCard: {type: boolean, default: true}
        hasMarker:
          type: boolean
          default: false
          description: Pauses at each touch with a spotlight on its player.
    ReelClipInput:
      type: object
      description: The bounds default to the moment's, and must be at least a second apart and within its limits.
      required: [id]
      properties:
        id: {type: string, format: uuid, description: 'A touch, or a whole rally.'}
        startMs: {type: integer, minimum: 0, maximum: 86400000}
        endMs: {type: integer, minimum: 0, maximum: 86400000}
