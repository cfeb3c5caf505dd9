paths:
  /matches:
    get:
      operationId: listMatches
      summary: List the matches of the caller's teams
      parameters:
        - {name: teamId, in: query, schema: {type: string, format: uuid}}
        - {name: season, in: query, schema: {type: string, maxLength: 100}}
        - name: status
          in: query
          description: One status, or several separated by commas.
          explode: false
          schema: {type: array, maxItems: 6, items: {$ref: '#/components/schemas/MatchStatus'}}
        - name: search
          in: query
          description: Every word must occur in the opponent, the location or the team's name.
          schema: {type: string, maxLength: 100}
        - name: upcoming
          in: query
          description: >-
            True lists only the upcoming matches, soonest first: those that are scheduled and dated no more than
            three hours ago. False lists all others. Unless true, the order is newest first.
          schema: {type: boolean}
        - {name: cursor, in: query, schema: {type: string, maxLength: 200}}
        - {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 100, default: 30}}
      responses:
        '200':
          description: One page of matches
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createMatch
      summary: Create a match (staff and members who may film)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewMatch'}
      responses:
        '201':
          description: The match
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMatch
      summary: Get a match
      responses:
        '200':
          description: The match
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMatch
      summary: Edit a match (staff)
      description: >-
        A new discipline without a format sets that discipline's default format. A new discipline or format
        recomputes the rallies of an analysed match from its stored observations.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MatchUpdate'}
      responses:
        '200':
          description: The match
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMatch
      summary: Delete a match with its rallies, actions, playlists and video (staff)
      description: A member who may film can also delete a match that they created, while it is `scheduled`.
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/analysis:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restartAnalysis
      summary: Retry a failed analysis, or analyse a ready match again (staff)
      description: Changes nothing while the match is processing. 409 `no_video` until its video has arrived.
      responses:
        '202':
          description: The match, now processing
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Match'}
        default: {$ref: '#/components/responses/Error'}
  /media/{token}/{name}:
    get:
      operationId: getMedia
      summary: Download a match's video, thumbnail, live playlist or live segment
      description: Take the URL from a match. The token's user must still be a member of the match's team.
      tags: [manual]
      security: []
      x-timeout-seconds: 14400
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^(live\.m3u8|[0-9a-f-]{36}\.(mp4|jpg|ts))$'}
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
    MatchStatus:
      type: string
      description: A match is `scheduled` until a session starts, and `uploading` during Record as well.
      enum: [scheduled, live, uploading, processing, ready, failed]
    MatchFormat:
      type: object
      required: [bestOf, setTarget, decidingSetTarget]
      properties:
        bestOf: {type: integer, enum: [3, 5], x-go-type: int}
        setTarget: {type: integer, minimum: 5, maximum: 50}
        decidingSetTarget: {type: integer, minimum: 5, maximum: 50}
        pointCap:
          type: integer
          nullable: true
          minimum: 5
          maximum: 99
          description: The score that wins a set without a two-point lead. At least both targets.
    MatchSet:
      type: object
      required: [setNo, pointsHome, pointsAway, isComplete]
      properties:
        setNo: {type: integer}
        pointsHome: {type: integer}
        pointsAway: {type: integer}
        isComplete: {type: boolean}
    MatchNotice:
      type: string
      description: |
        A limit of the video or of its analysis.
        - `video_truncated`: a file ended early, and its readable part was kept.
        - `video_parts_missing`: a file was unreadable or has not arrived, and was left out.
        - `no_rallies`: no volleyball was found.
        - `no_court`: the court was not found, so touches have no positions.
        - `provisional_home`: which team is ours is a guess, so the match stays out of season figures.
        - `portrait_video`, `moving_camera`: the filming limits the statistics.
        - `uncertain_score`: the score needs review.
      enum:
        - video_truncated
        - video_parts_missing
        - no_rallies
        - no_court
        - provisional_home
        - portrait_video
        - moving_camera
        - uncertain_score
    LiveStream:
      type: object
      description: Present on a match only while it is `live`.
      required: [url, rotation, durationMs, startedAt, isInterrupted]
      properties:
        url:
          type: string
          nullable: true
          description: An HLS event playlist whose position is video time. Null until the first segment exists.
        rotation:
          type: integer
          description: Clockwise degrees (0, 90, 180 or 270) by which the view must turn the HLS picture.
        durationMs: {type: integer, description: Video time at the live edge.}
        startedAt: {type: string, format: date-time}
        isInterrupted:
          type: boolean
          description: The camera reported an interruption or has sent nothing for 30 seconds.
    Match:
      type: object
      description: Media URLs stay the same for 24 hours and work for at least 24 hours after they are issued.
      required:
        - id
        - teamId
        - teamName
        - season
        - opponent
        - date
        - discipline
        - location
        - format
        - status
        - sessionId
        - byteCount
        - expectedByteCount
        - stage
        - stageProgress
        - progress
        - remainingSec
        - failureReason
        - isRetryable
        - notices
        - videoAssetId
        - videoUrl
        - thumbnailUrl
        - durationSec
        - setsHome
        - setsAway
        - sets
        - rallyCount
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        teamName: {type: string}
        season: {type: string}
        opponent: {type: string}
        date: {type: string, format: date-time}
        discipline: {$ref: '#/components/schemas/Discipline'}
        location: {type: string, description: Empty when not given.}
        format: {$ref: '#/components/schemas/MatchFormat'}
        status: {$ref: '#/components/schemas/MatchStatus'}
        sessionId: {type: string, format: uuid, nullable: true}
        byteCount: {type: integer, format: int64, description: Bytes of video received.}
        expectedByteCount:
          {
            type: integer,
            format: int64,
            nullable: true,
            description: The size that the upload declared.,
          }
        stage:
          type: string
          nullable: true
          description: >-
            The step that is running, or that failed: making the playable video, following the ball and the
            players, or working out rallies and the score.
          enum: [preparing, analyzing, scoring]
        stageProgress: {type: number, minimum: 0, maximum: 1, description: Progress within `stage`.}
        progress:
          {
            type: number,
            minimum: 0,
            maximum: 1,
            description: Progress of processing over all stages.,
          }
        remainingSec: {type: integer, nullable: true, description: Null until it can be estimated.}
        failureReason: {type: string, nullable: true, description: A sentence to show to the coach.}
        isRetryable:
          type: boolean
          description: >-
            Whether a retry can help a failed match. When false the file is at fault, and the match accepts a new
            session.
        notices: {type: array, items: {$ref: '#/components/schemas/MatchNotice'}}
        videoAssetId: {type: string, format: uuid, nullable: true}
        videoUrl:
          {type: string, nullable: true, description: An MP4. Set once the `preparing` stage ends.}
        thumbnailUrl: {type: string, nullable: true}
        live: {$ref: '#/components/schemas/LiveStream'}
        durationSec: {type: integer}
        setsHome: {type: integer}
        setsAway: {type: integer}
        sets: {type: array, items: {$ref: '#/components/schemas/MatchSet'}}
        rallyCount: {type: integer}
    MatchList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Match'}}
        nextCursor: {type: string, nullable: true}
        totalCount: {type: integer, description: Matches on all pages.}
    NewMatch:
      type: object
      required: [teamId, opponent, date, discipline]
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        opponent: {type: string, minLength: 1, maxLength: 100}
        date: {type: string, format: date-time, x-default-time: '12:00:00Z'}
        discipline: {$ref: '#/components/schemas/Discipline'}
        location: {type: string, maxLength: 200}
        format: {$ref: '#/components/schemas/MatchFormat'}
    MatchUpdate:
      type: object
      properties:
        opponent: {type: string, minLength: 1, maxLength: 100}
        date: {type: string, format: date-time, x-default-time: '12:00:00Z'}
        discipline: {$ref: '#/components/schemas/Discipline'}
        location: {type: string, maxLength: 200}
        format: {$ref: '#/components/schemas/MatchFormat'}
