paths:
  /matches/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMatchComments
      summary: List the comments on a match that the user may read
      responses:
        '200':
          description: The comments in the order of the video, in one page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createComment
      summary: Comment on a rally or a touch
      description: |
        Staff may address the team or any player. A member with a confirmed link may address that
        athlete, and a confirmed player the team too. Fails with `unknown_moment` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewComment'}
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
  /teams/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listTeamComments
      summary: List the comments in a team that the user may read
      parameters:
        - name: isPersonal
          in: query
          description: Selects the comments to a player, or those to the team.
          schema: {type: boolean}
        - {name: cursor, in: query, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: Up to 20 comments, the most recently active first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentList'}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getComment
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteComment
      summary: Delete a comment with its replies (author or staff)
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}/view:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: markCommentViewed
      summary: Record that the user has read a comment and its replies
      responses:
        '204': {description: Recorded.}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}/replies:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createReply
      summary: Reply to a comment
      description: For whoever could have written the comment. Fails with `too_many_replies` (409) after 100.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                id: {type: string, format: uuid}
                text: {$ref: '#/components/schemas/CommentText'}
      responses:
        '201':
          description: The comment with all its replies.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
  /replies/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteReply
      summary: Delete a reply (author or staff)
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    CommentText: {type: string, minLength: 1, maxLength: 1000}
    NewComment:
      type: object
      required: [rallyId, text]
      properties:
        id: {type: string, format: uuid}
        rallyId: {type: string, format: uuid}
        actionId:
          {type: string, format: uuid, nullable: true, description: Defaults to the whole rally.}
        playerId:
          {type: string, format: uuid, nullable: true, description: Defaults to the whole team.}
        text: {$ref: '#/components/schemas/CommentText'}
    CommentAuthor:
      type: object
      required: [name, role]
      properties:
        name: {type: string}
        role:
          type: string
          nullable: true
          description: A `MemberRole`, or null for someone who is not a member of the team.
    Reply:
      type: object
      required: [id, author, text, createdAt, canDelete]
      properties:
        id: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/CommentAuthor'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
        canDelete: {type: boolean}
    CommentClip:
      type: object
      description: |
        The stretch of video that a comment is about. Its times never change. The other fields follow
        the current analysis, and are null where that has no such rally or touch.
      required:
        [matchId, opponent, startMs, endMs, setNo, pointsHome, pointsAway, actionType, thumbnailUrl]
      properties:
        matchId: {type: string, format: uuid}
        opponent: {type: string}
        startMs: {type: integer}
        endMs: {type: integer}
        setNo: {type: integer, nullable: true}
        pointsHome: {type: integer, nullable: true}
        pointsAway: {type: integer, nullable: true}
        actionType: {type: string, nullable: true, description: An `ActionType`.}
        thumbnailUrl: {type: string, nullable: true}
    Comment:
      type: object
      required:
        - id
        - author
        - text
        - createdAt
        - canDelete
        - playerId
        - playerName
        - clip
        - replies
        - activeAt
        - isUnread
        - canReply
      properties:
        id: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/CommentAuthor'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
        canDelete: {type: boolean}
        playerId:
          {type: string, format: uuid, nullable: true, description: Null for the whole team.}
        playerName: {type: string, nullable: true}
        clip: {$ref: '#/components/schemas/CommentClip'}
        replies: {type: array, items: {$ref: '#/components/schemas/Reply'}}
        activeAt:
          type: string
          format: date-time
          description: The time of the latest reply, or else of the comment.
        isUnread:
          type: boolean
          description: Someone else has written since the user last viewed the comment.
        canReply: {type: boolean}
    CommentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Comment'}}
        nextCursor: {type: string, format: date-time, nullable: true}
