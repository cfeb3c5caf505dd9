paths:
  /auth/signup:
    post:
      operationId: signUp
      description: Fails with `email_taken` (409).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, displayName]
              properties:
                email: {$ref: '#/components/schemas/Email'}
                password: {$ref: '#/components/schemas/NewPassword'}
                displayName: {$ref: '#/components/schemas/Name'}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
      responses:
        '201':
          description: A Bearer token that lasts 180 days, and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      description: Fails with `invalid_credentials` (401).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: {$ref: '#/components/schemas/Email'}
                password: {type: string, format: password, minLength: 1, maxLength: 200}
      responses:
        '200':
          description: A Bearer token that lasts 180 days, and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Error'}
  /auth/magic:
    post:
      operationId: sendMagicLink
      description: |
        Mails a link to `/sign-in/{token}` that works once, for 30 minutes. The answer is the same
        whether or not the address has an account. Fails with `mail_unavailable` (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: {$ref: '#/components/schemas/Email'}
      responses:
        '204':
          description: The mail server accepted the message.
        default: {$ref: '#/components/responses/Error'}
  /auth/magic/verify:
    post:
      operationId: verifyMagicLink
      description: |
        Signs in, creating the account if the address has none. The first proof of an address
        removes the password and the tokens made before it, since a stranger may have chosen them.
        Fails with `link_expired` (401).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkToken'}
      responses:
        '200':
          description: A Bearer token that lasts 180 days, and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logOut
      responses:
        '204':
          description: The request's token is revoked.
        default: {$ref: '#/components/responses/Error'}
  /auth/logout-others:
    post:
      operationId: logOutOthers
      responses:
        '204':
          description: Every token of the user but the request's is revoked.
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getMe
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: {$ref: '#/components/schemas/Name'}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
                isStreamMailEnabled: {type: boolean}
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMe
      description: |
        Also deletes the teams and clubs that have nobody else in them. Fails with `last_coach` or
        `club_owner` (409), whose message names the team or club to hand over first.
      responses:
        '204':
          description: Deleted.
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    put:
      operationId: setPassword
      description: |
        Revokes the user's other tokens. `currentPassword` is needed when the user's
        `isCurrentPasswordRequired` is true. Fails with `wrong_password` (400).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newPassword]
              properties:
                currentPassword: {type: string, format: password, maxLength: 200}
                newPassword: {$ref: '#/components/schemas/NewPassword'}
      responses:
        '204':
          description: Changed.
        default: {$ref: '#/components/responses/Error'}
  /me/export:
    get:
      operationId: exportMe
      responses:
        '200':
          description: The rows that refer to the user, by table, without credentials.
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items: {type: object}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Email:
      type: string
      description: Letter case is ignored.
      maxLength: 254
      pattern: "^[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+$"
      x-error-message: Enter an email address like name@example.com
      example: morgan@example.com
    NewPassword:
      type: string
      format: password
      minLength: 8
      maxLength: 72
    Name:
      type: string
      minLength: 1
      maxLength: 80
    TimeZone:
      type: string
      description: IANA name, such as `America/Chicago`. Mail gives times in this zone.
      minLength: 1
      maxLength: 64
    LinkToken:
      type: object
      required: [token]
      properties:
        token: {type: string, minLength: 1, maxLength: 128}
    Authentication:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - timeZone
        - isStreamMailEnabled
        - hasPassword
        - isCurrentPasswordRequired
        - createdAt
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        timeZone: {type: string}
        isStreamMailEnabled: {type: boolean}
        hasPassword: {type: boolean}
        isCurrentPasswordRequired:
          type: boolean
          description: False without a password, and for an hour after signing in by link.
        createdAt: {type: string, format: date-time}
