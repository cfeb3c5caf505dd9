openapi: 3.0.3
info:
  title: Rallyline API
  version: 0.1.0
  description: |
    `npm run generate` joins the files in `server/openapi/` into `server/openapi.yaml`.

    Before a JSON body is validated, its strings are trimmed (passwords excepted), options are matched
    in any letter case, and unknown fields are dropped. Outside a PATCH, an optional field that is
    null counts as omitted. A create that carries
    the client's `id` is idempotent. A row that the caller cannot see gives 404; one that they can
    see but not change gives 403.

    An operation may set `x-max-body-bytes` (default 262144) and `x-timeout-seconds` (default 15).
    A schema may set `x-error-message`, the text shown when its `pattern` does not match.
    A `date-time` with `x-default-time` also accepts a date alone, and adds that time to it.
tags:
  - name: manual
    description: Streams bytes or serves a page; its handler is not generated.
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '204':
          description: The server can reach its database.
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
  responses:
    Error:
      description: |
        Codes common to all operations: `invalid_request` (400), `unauthenticated` (401),
        `forbidden` (403), `not_found` (404), `too_large` (413), `rate_limited` (429),
        `internal` (500) and `timeout` (503).
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string, description: Stable identifier for clients to branch on.}
        message: {type: string, description: Text for the user.}
        fieldErrors:
          type: object
          description: Text for the user by field path, such as `jersey` or `players.2.name`.
          additionalProperties: {type: string}
    Discipline:
      type: string
      enum: [indoor, beach]
    TeamSide:
      type: string
      description: Our team is always `home`.
      enum: [home, away]
