paths:
  /matches/{id}/sessions:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createSession
      summary: Start the session that carries a match's video (staff and members who may film)
      description: >-
        A match has one session. A new one replaces a session that has no chunks or whose video was unreadable;
        otherwise the answer is 409 `match_has_video`. 413 `video_too_large` or `video_too_long` when the declared
        size exceeds 4 GiB or 3 hours, and `team_storage_full` when the team has no room for it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewSession'}
      responses:
        '201':
          description: The session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSession
      summary: Get a session
      responses:
        '200':
          description: The session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSession
      summary: Report the camera's state
      description: >-
        Optional, since a first chunk implies `capturing` and finishing implies `ended`. It lets viewers see an
        interruption or the end at once. A report after the phone has ended the session changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [state]
              properties:
                state: {$ref: '#/components/schemas/CameraState'}
      responses:
        '200':
          description: The session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: discardSession
      summary: Cancel an upload or discard a recording
      description: >-
        Deletes the chunks and returns the match to `scheduled`. 409 `session_finished` once the video has reached
        the Library; deleting the match removes it then.
      responses:
        '204': {description: Discarded}
        default: {$ref: '#/components/responses/Error'}
  /sessions/{id}/chunks/{n}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putChunk
      summary: Store one chunk
      description: >-
        Chunks may arrive in any order and more than once. The answer comes after the bytes are synced to disk.
        409 `chunk_conflict` when `n` already holds other bytes, and `session_finished` for a new chunk after a
        successful finish. 413 `video_too_large`, `video_too_long` or `team_storage_full`; the session can still
        be finished with the chunks stored so far.
      tags: [manual]
      x-max-body-bytes: 67108864
      x-timeout-seconds: 900
      parameters:
        - name: n
          in: path
          required: true
          description: The chunk's index in the session, counted from 0 across all files.
          schema: {type: integer, minimum: 0, maximum: 9999}
        - {
            name: fileIndex,
            in: query,
            schema: {type: integer, minimum: 0, maximum: 9999, default: 0},
          }
        - name: isFileEnd
          in: query
          description: True on the last chunk of a file. A camera file is packaged as soon as it is complete.
          schema: {type: boolean, default: false}
        - name: capturedAt
          in: query
          description: When the camera started this chunk's file, on the server's clock.
          schema: {type: string, format: date-time}
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: The chunk is stored
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChunkReceipt'}
        default: {$ref: '#/components/responses/Error'}
  /sessions/{id}/finish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: finishSession
      summary: End a session and start processing
      description: Idempotent. 413 `video_too_long` when an upload lasts over 3 hours, which also fails the match.
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [chunkCount]
              properties:
                chunkCount: {type: integer, minimum: 0, maximum: 10000}
      responses:
        '200':
          description: The session, now `uploaded`
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        '409':
          description: Chunks are missing. The session is `ended`; send them and finish again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MissingChunksError'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    SessionKind: {type: string, enum: [upload, record, live]}
    SessionState: {type: string, enum: [idle, capturing, interrupted, ended, uploaded]}
    CameraState: {type: string, enum: [capturing, interrupted, ended]}
    NewSession:
      type: object
      required: [kind]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SessionKind'}
        state: {$ref: '#/components/schemas/CameraState'}
        byteCount:
          {type: integer, format: int64, minimum: 0, description: Total size of the picked files.}
        durationMs:
          {
            type: integer,
            format: int64,
            minimum: 0,
            description: Total duration of the picked files.,
          }
    Session:
      type: object
      required:
        [
          id,
          matchId,
          kind,
          state,
          chunkCount,
          byteCount,
          durationMs,
          scheduledAt,
          scorerToken,
          serverTime,
        ]
      properties:
        id: {type: string, format: uuid}
        matchId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SessionKind'}
        state: {$ref: '#/components/schemas/SessionState'}
        chunkCount:
          type: integer
          description: The number of consecutive chunks stored from index 0, and so the next `n` to send.
        byteCount: {type: integer, format: int64}
        durationMs:
          {type: integer, description: Measured duration of the camera files packaged so far.}
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: The start time that was announced for the match's stream.
        scorerToken:
          type: string
          nullable: true
          description: For the scorer's QR code. Null for an upload, for a member who may not film, and once the session is `uploaded`.
        serverTime:
          {type: string, format: date-time, description: Lets the phone measure its clock's offset.}
    ChunkReceipt:
      type: object
      required: [index, byteCount]
      properties:
        index: {type: integer}
        byteCount: {type: integer, format: int64}
    MissingChunksError:
      type: object
      required: [code, message, missingChunks]
      properties:
        code: {type: string, description: Always `missing_chunks`.}
        message: {type: string}
        missingChunks: {type: array, items: {type: integer}}
