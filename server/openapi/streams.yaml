paths:
  /streams:
    get:
      operationId: listStreams
      description: |
        The live streams of the user's teams, then the scheduled ones by start time. A scheduled
        stream stays listed for 3 hours after its start time, since matches run late.
      responses:
        '200':
          description: The streams in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Stream'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
  /matches/{id}/schedule:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: scheduleStream
      description: |
        Staff only. Schedules or moves the match's stream and mails the team, with a calendar file.
        Fails with `start_time_passed` (400) or `match_started` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [scheduledAt]
              properties:
                scheduledAt: {type: string, format: date-time}
      responses:
        '200':
          description: The stream.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Stream'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: cancelStream
      description: Staff only. Mails the team; the match stays.
      responses:
        '204':
          description: Cancelled.
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Stream:
      type: object
      required: [matchId, teamId, teamName, opponent, location, scheduledAt, isLive]
      properties:
        matchId: {type: string, format: uuid}
        teamId: {type: string, format: uuid}
        teamName: {type: string}
        opponent: {type: string}
        location: {type: string}
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a stream that went live without a schedule.
        isLive: {type: boolean}
