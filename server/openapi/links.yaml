paths:
  /sign-in/{target}:
    get:
      operationId: getSignInPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /join/{target}:
    get:
      operationId: getJoinPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /club-invite/{target}:
    get:
      operationId: getClubInvitePage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /team/{target}:
    get:
      operationId: getTeamPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /scorer/{target}:
    get:
      operationId: getScorerPage
      tags: [manual]
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTarget'
      responses:
        '200': {$ref: '#/components/responses/LinkPage'}
        '404': {$ref: '#/components/responses/LinkPage'}
        default: {$ref: '#/components/responses/Error'}
  /assets/{name}:
    get:
      operationId: getPageAsset
      tags: [manual]
      security: []
      parameters:
        - {name: name, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: A font or picture that the pages use.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      security: []
      responses:
        '200':
          description: The paths that iOS opens in the app. Empty until `APPLE_APP_ID` is set.
          content:
            application/json:
              schema: {type: object}
        default: {$ref: '#/components/responses/Error'}
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      security: []
      responses:
        '200':
          description: The app that Android lets open links. Empty until `ANDROID_PACKAGE` is set.
          content:
            application/json:
              schema: {type: array, items: {type: object}}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    LinkTarget:
      name: target
      in: path
      required: true
      description: The token, invite code or id that the app needs.
      schema: {type: string}
  responses:
    LinkPage:
      description: A page that opens the same path in the app, or says that the link is incomplete (404).
      content:
        text/html:
          schema: {type: string}
