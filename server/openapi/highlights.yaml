paths:
  /matches/{id}/highlights:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMatchHighlights
      summary: Get the automatic highlights of a match, or of one player in it
      parameters:
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The best moments, in time order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchMoments'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/highlights:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listHighlights
      summary: List the automatic highlights of a team's matches, or of one player in them
      parameters:
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
        - {name: cursor, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A few matches that have video, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchMomentsList'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/moments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMoments
      summary: List the team's touches that a reel can be built from
      parameters:
        - {name: matchId, in: query, schema: {type: string, format: uuid}}
        - {name: playerId, in: query, schema: {type: string, format: uuid}}
        - {name: type, in: query, schema: {$ref: '#/components/schemas/ActionType'}}
        - {name: outcome, in: query, schema: {type: string, enum: [point, error, continue]}}
        - {name: cursor, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A few matches that have video, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MatchMomentsList'}
        default: {$ref: '#/components/responses/Error'}
  /stills/{token}/{name}:
    get:
      operationId: getStill
      summary: Download the frame of a touch, cropped to 16:9 around its player
      description: Take the URL from a moment. The token's user must still be a member of the team.
      tags: [manual]
      security: []
      x-timeout-seconds: 60
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^[0-9a-f-]{36}\.jpg$'}
      responses:
        '200':
          description: The picture
          content:
            image/jpeg: {}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Moment:
      description: A clip with its picture and the limits within which it can be trimmed.
      x-go-type: highlight.Moment
      x-go-type-import: {path: rallyline/server/internal/highlight}
      allOf:
        - $ref: '#/components/schemas/Clip'
        - type: object
          required: [minStartMs, maxEndMs, thumbnailUrl]
          properties:
            minStartMs: {type: integer}
            maxEndMs: {type: integer}
            thumbnailUrl:
              {type: string, nullable: true, description: Null for a rally with no known touch.}
    MatchMoments:
      type: object
      required: [matchId, opponent, date, thumbnailUrl, clips]
      properties:
        matchId: {type: string, format: uuid}
        opponent: {type: string}
        date: {type: string, format: date-time}
        thumbnailUrl: {type: string, nullable: true}
        clips: {type: array, items: {$ref: '#/components/schemas/Moment'}}
    MatchMomentsList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MatchMoments'}}
        nextCursor: {type: string, format: uuid, nullable: true}
