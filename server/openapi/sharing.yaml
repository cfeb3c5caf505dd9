paths:
  /share-links:
    get:
      operationId: listShareLinks
      summary: List unexpired share links, newest first
      description: Staff get every link of their teams; players and parents get their own.
      parameters:
        - {name: teamId, in: query, schema: {type: string, format: uuid}}
        - {name: targetId, in: query, schema: {type: string, format: uuid}}
        - {name: cursor, in: query, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: A page of links
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/ShareLink'}}
                  nextCursor: {type: string, format: date-time, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createShareLink
      summary: Publish a match, a reel or a stat card
      description: |
        Staff share anything of their team. A confirmed player or parent shares their athlete's
        reels and stat cards. 409 `reel_not_ready` until a reel has been rendered.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewShareLink'}
      responses:
        '201':
          description: The link
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLink'}
        default: {$ref: '#/components/responses/Error'}
  /share-links/{id}:
    delete:
      operationId: revokeShareLink
      summary: Revoke a link (its creator or staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The link and its media no longer work}
        default: {$ref: '#/components/responses/Error'}
  /players/{id}/stat-card:
    get:
      operationId: getStatCard
      summary: Get a stat card without publishing it (staff, or the athlete's confirmed family)
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StatCardMatch'
      responses:
        '200':
          description: The card
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StatCard'}
        default: {$ref: '#/components/responses/Error'}
  /stat-cards/{token}/{name}:
    get:
      operationId: getStatCardImage
      summary: Download a stat card's picture
      description: Take the URL from a stat card. The token's user must still be able to share the card.
      tags: [manual]
      security: []
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 200}}
        - {name: name, in: path, required: true, schema: {type: string}}
        - $ref: '#/components/parameters/StatCardMatch'
      responses:
        '200':
          description: A picture of 1200×720
          content:
            image/jpeg: {}
        default: {$ref: '#/components/responses/Error'}
  /shares/{token}:
    get:
      operationId: getSharePreview
      summary: Describe what a link shows
      security: []
      parameters:
        - $ref: '#/components/parameters/ShareToken'
      responses:
        '200':
          description: The link's preview
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SharePreview'}
        default: {$ref: '#/components/responses/Error'}
  /shares/{token}/target:
    get:
      operationId: getShareTarget
      summary: Find a link's target in the app
      description: 404 unless the user could open the target without the link.
      parameters:
        - $ref: '#/components/parameters/ShareToken'
      responses:
        '200':
          description: The target
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareTarget'}
        default: {$ref: '#/components/responses/Error'}
  /shares/{token}/status:
    get:
      operationId: getShareStatus
      summary: Report what has changed, for a link's page to poll
      security: []
      parameters:
        - $ref: '#/components/parameters/ShareToken'
        - name: afterSeq
          in: query
          description: The `lastSeq` of the scoreboard that the page shows.
          schema: {type: integer, minimum: 0}
      responses:
        '200':
          description: The status
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareStatus'}
        default: {$ref: '#/components/responses/Error'}
  /share-media/{token}/{name}:
    get:
      operationId: getShareMedia
      summary: Download a file of a link's target
      description: The link is checked on every request, and again after each MiB of a response.
      tags: [manual]
      security: []
      x-timeout-seconds: 14400
      parameters:
        - $ref: '#/components/parameters/ShareToken'
        - name: name
          in: path
          required: true
          schema: {type: string, pattern: '^(live\.m3u8|[0-9a-f-]{1,36}\.(mp4|jpg|ts))$'}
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
  /s/{target}:
    get:
      operationId: getSharePage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/SharePage'}
        '404': {$ref: '#/components/responses/SharePage'}
        default: {$ref: '#/components/responses/Error'}
  /watch/{target}:
    get:
      operationId: getSharePageInBrowser
      summary: The page of `/s/{target}`, at a path that never opens the app
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/SharePage'}
        '404': {$ref: '#/components/responses/SharePage'}
        default: {$ref: '#/components/responses/Error'}
  /scripts/{name}:
    get:
      operationId: getPageScript
      tags: [manual]
      security: []
      parameters:
        - {name: name, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: A script of the share pages.
          content:
            text/javascript: {}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    ShareToken:
      name: token
      in: path
      required: true
      description: The last segment of a link's `url`. An expired, revoked or unknown one gets 404 `link_unavailable`.
      schema: {type: string}
    StatCardMatch:
      name: matchId
      in: query
      description: The match that the card covers. Without it, the card covers the season.
      schema: {type: string, format: uuid}
  responses:
    SharePage:
      description: The link's target, or a page that says that the link no longer works (404).
      content:
        text/html:
          schema: {type: string}
  schemas:
    ShareTargetType:
      type: string
      enum: [match, reel, stat]
    NewShareLink:
      type: object
      required: [targetType, targetId]
      properties:
        id: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        targetId:
          {type: string, format: uuid, description: "The match, the reel, or the card's player."}
        matchId:
          type: string
          format: uuid
          description: Read only for `stat`. The match that the card covers, instead of the season.
    ShareLink:
      type: object
      required:
        - id
        - teamId
        - targetType
        - targetId
        - matchId
        - title
        - token
        - url
        - createdBy
        - creatorName
        - createdAt
        - expiresAt
      properties:
        id: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        targetId: {type: string, format: uuid}
        matchId:
          type: string
          format: uuid
          nullable: true
          description: Null for a reel and for a season's stat card.
        title: {type: string}
        token: {type: string}
        url: {type: string}
        createdBy: {type: string, format: uuid}
        creatorName:
          {type: string, nullable: true, description: Null when the creator is not in the team.}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
    ShareTarget:
      type: object
      required: [teamId, targetType, targetId, isLive]
      properties:
        teamId: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        targetId: {type: string, format: uuid}
        isLive: {type: boolean}
    SharePreview:
      type: object
      required: [targetType, title, description, imageUrl, browserUrl]
      properties:
        targetType: {$ref: '#/components/schemas/ShareTargetType'}
        title: {type: string}
        description: {type: string}
        imageUrl: {type: string, nullable: true}
        browserUrl:
          {type: string, description: "The link's page, at a URL that never opens the app."}
    ShareStatus:
      type: object
      required: [revision, isInterrupted, lastSeq, scoreboardHtml]
      properties:
        revision: {type: string, description: Changes when the page must be loaded again.}
        isInterrupted: {type: boolean, description: Whether a live stream has stopped arriving.}
        lastSeq: {type: integer}
        scoreboardHtml:
          type: string
          nullable: true
          description: The live scoreboard, if it has changed since `afterSeq`.
    StatCard:
      type: object
      required: [imageUrl, description]
      properties:
        imageUrl: {type: string, description: Its file name changes with the card's content.}
        description: {type: string, description: The picture's text.}
